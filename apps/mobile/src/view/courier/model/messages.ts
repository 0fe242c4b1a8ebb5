import { defineMessages } from '~/shared/i18n';

export const useApplicationMessages = defineMessages({
  title: { en: 'Become a courier', ar: 'اعمل مندوب توصيل' },
  pitchTitle: { en: 'Earn on every delivery', ar: 'اكسب من كل طلب توصله' },
  pitch: {
    en: 'Work when you like. Your pay reaches your wallet as soon as you deliver.',
    ar: 'اعمل في الوقت الذي يناسبك، وتصل أجرتك إلى محفظتك فور التسليم.',
  },
  governoratesHint: {
    en: 'You get the orders of shops in these governorates',
    ar: 'تصلك طلبات المتاجر الواقعة في هذه المحافظات',
  },
  apply: { en: 'Send application', ar: 'أرسل الطلب' },
  rejected: { en: 'Your last application was not accepted', ar: 'لم يُقبل طلبك السابق' },
  pendingTitle: { en: 'We are reviewing your application', ar: 'طلبك قيد المراجعة' },
  pendingMessage: {
    en: 'You will get a notice as soon as it is decided.',
    ar: 'سيصلك إشعار فور البتّ فيه.',
  },
  workArea: { en: 'Area and vehicle', ar: 'منطقة العمل والمركبة' },
});

export const useMessages = defineMessages({
  title: { en: 'Courier jobs', ar: 'مهام التوصيل' },
  nextJobs: { en: 'Next jobs', ar: 'المهام التالية' },
  finishedJobs: { en: 'Delivered', ar: 'تم تسليمها' },
  moreJobs: { en: 'More jobs appear as you finish these.', ar: 'تظهر بقية المهام كلما أنهيت هذه.' },
  cashJob: {
    en: 'To {{district}} · collect {{amount}}',
    ar: 'إلى {{district}} · المطلوب {{amount}}',
  },
  walletJob: { en: 'To {{district}} · paid by wallet', ar: 'إلى {{district}} · مدفوع من المحفظة' },
  returnJob: { en: 'Take it back to the shop', ar: 'أعده إلى المتجر' },
  noJobs: { en: 'No jobs right now', ar: 'لا توجد مهام حالياً' },
  onDutyHint: {
    en: 'New jobs appear here by themselves.',
    ar: 'ستظهر المهام الجديدة هنا تلقائياً.',
  },
  offDutyHint: { en: 'Go on duty to receive jobs.', ar: 'فعّل حالة «متاح» لتصلك المهام.' },
  suspended: { en: 'Your courier account is suspended', ar: 'حساب المندوب موقوف' },
  nearLimit: {
    en: 'Hand in your cash to keep receiving cash orders',
    ar: 'ورّد عهدتك لتستمر الطلبات النقدية بالوصول إليك',
  },
  scan: { en: 'Scan a parcel', ar: 'امسح ملصق الطرد' },
  unknownParcel: { en: 'This parcel is not one of your jobs', ar: 'هذا الطرد ليس ضمن مهامك' },
  account: { en: 'My work', ar: 'عملي' },
  cash: { en: 'Cash and hand-in', ar: 'العهدة والتوريد' },
  history: { en: 'History and earnings', ar: 'السجل والأرباح' },
  waitingToSend: { en: 'Waiting to send', ar: 'بانتظار الإرسال' },
  unsentReports: {
    en: {
      one: '1 update is saved on this phone and will be sent',
      other: '{{count}} updates are saved on this phone and will be sent',
    },
    ar: {
      zero: 'لا توجد تحديثات محفوظة',
      one: 'تحديث واحد محفوظ في هاتفك وسيُرسل تلقائياً',
      two: 'تحديثان محفوظان في هاتفك وسيُرسلان تلقائياً',
      few: '{{count}} تحديثات محفوظة في هاتفك وستُرسل تلقائياً',
      many: '{{count}} تحديثاً محفوظاً في هاتفك وستُرسل تلقائياً',
      other: '{{count}} تحديث محفوظ في هاتفك وستُرسل تلقائياً',
    },
  },
  conflict: {
    en: 'The job had moved or was cancelled. Our staff have your update, and any cash that you collected is recorded.',
    ar: 'نُقلت المهمة أو أُلغيت قبل وصول تحديثك. سيراجعه موظفونا، وأي مبلغ حصّلته مسجّل في عهدتك.',
  },
  jobGone: { en: 'This job is no longer open', ar: 'هذه المهمة لم تعد مفتوحة' },
  jobGoneHint: {
    en: 'It was finished, cancelled or given to another courier.',
    ar: 'اكتملت أو أُلغيت أو نُقلت إلى مندوب آخر.',
  },
  showJobs: { en: 'Show my jobs', ar: 'اعرض مهامي' },
  contents: { en: 'In the parcel', ar: 'محتويات الطرد' },
  pay: { en: 'Your pay', ar: 'أجرتك' },
  dueAt: { en: 'Due by', ar: 'الموعد الأقصى' },
});

export const useActionMessages = defineMessages({
  pickUp: { en: 'Picked up', ar: 'استلمت الطرد' },
  pickedUp: { en: 'Order {{number}} is picked up', ar: 'تم استلام الطلب {{number}}' },
  decline: { en: 'Decline the job', ar: 'الاعتذار عن المهمة' },
  declineTitle: { en: 'Decline order {{number}}?', ar: 'الاعتذار عن الطلب {{number}}؟' },
  declineMessage: { en: 'It will go to another courier.', ar: 'سننقله إلى مندوب آخر.' },
  deliver: { en: 'Confirm delivery', ar: 'تأكيد التسليم' },
  deliverAfterAll: { en: 'The buyer took it after all', ar: 'المشتري قرر استلامه' },
  delivered: { en: 'Order {{number}} is delivered', ar: 'تم تسليم الطلب {{number}}' },
  returning: {
    en: 'Take the parcel back. The job ends when the shop confirms it.',
    ar: 'أعد الطرد إلى المتجر. تنتهي المهمة عندما يؤكد استلامه.',
  },
  awaitingConfirmation: {
    en: 'Your photo is waiting for the buyer or our staff to confirm it.',
    ar: 'صورتك بانتظار تأكيد المشتري أو موظفينا.',
  },
  cashTitle: { en: 'How much did you collect?', ar: 'كم استلمت من المشتري؟' },
  cashDue: { en: '{{amount}} is due', ar: 'المطلوب {{amount}}' },
  cashLabel: { en: 'Cash collected', ar: 'المبلغ المحصّل' },
  shortMessage: {
    en: 'The trader is not paid until the rest is settled, and it may be charged to you.',
    ar: 'لن يستلم التاجر مستحقه حتى يُسوّى الباقي، وقد يُحمَّل عليك.',
  },
  shortConfirm: { en: 'Record {{amount}}', ar: 'سجّل {{amount}}' },
  codeTitle: { en: 'Hand-over code', ar: 'رمز التسليم' },
  codeHint: {
    en: 'Ask the buyer for the 4 digits on their order page',
    ar: 'اطلب من المشتري الأرقام الأربعة الظاهرة في صفحة طلبه',
  },
  codeOffline: {
    en: 'Checking the code needs a connection. Note it down and enter it when you have a signal.',
    ar: 'التحقق من الرمز يحتاج إلى اتصال. دوّنه وأدخله عند عودة الشبكة.',
  },
  noCode: { en: 'The buyer has no code', ar: 'المشتري لا يملك الرمز' },
  proofTitle: { en: 'Photograph the delivery', ar: 'صوّر التسليم' },
  proofHint: {
    en: 'The buyer or our staff will confirm it',
    ar: 'يؤكدها المشتري أو موظفونا لإتمام التسليم',
  },
  codeLocked: {
    en: 'No tries are left for the code. Send a photo instead.',
    ar: 'انتهت محاولات إدخال الرمز. أرسل صورة بدلاً منه.',
  },
  proofLabel: { en: 'The parcel at the address', ar: 'الطرد عند عنوان التسليم' },
  sendProof: { en: 'Send the photo', ar: 'أرسل الصورة' },
  failed: { en: "Couldn't deliver", ar: 'تعذّر التسليم' },
  whatHappened: { en: 'What happened?', ar: 'ماذا حدث؟' },
  newTime: { en: 'When will you try again?', ar: 'متى ستحاول مرة أخرى؟' },
  note: {
    en: 'Note for the buyer and the shop (optional)',
    ar: 'ملاحظة للمشتري والمتجر (اختياري)',
  },
  finalAttempt: { en: 'The parcel will go back to the shop', ar: 'سيُعاد الطرد إلى المتجر' },
  saveAttempt: { en: 'Record the attempt', ar: 'سجّل المحاولة' },
});

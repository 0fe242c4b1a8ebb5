import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  waitingToSend: { en: 'Waiting to send', ar: 'بانتظار الإنترنت' },
});

export const useActionMessages = defineMessages({
  pickUp: { en: 'Picked up', ar: 'استلمت الطرد' },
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
    ar: 'يكتمل التسليم بعد أن يؤكد المشتري أو موظفونا الصورة',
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

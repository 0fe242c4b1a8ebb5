import { defineMessages } from '~/shared/i18n';

export const useApplicationMessages = defineMessages({
  title: { en: 'Become a courier', ar: 'اعمل مندوب توصيل' },
  pitchTitle: { en: 'Earn on every delivery', ar: 'اكسب من كل طلب توصله' },
  pitch: {
    en: 'Work when you like. Your pay reaches your wallet as soon as you deliver.',
    ar: 'اعمل في الوقت الذي يناسبك، وتصل أجرتك إلى محفظتك فور التسليم.',
  },
  apply: { en: 'Send application', ar: 'أرسل الطلب' },
  rejected: { en: 'Your last application was not accepted', ar: 'لم يُقبل طلبك السابق' },
  startDelivering: { en: 'Go on duty and start delivering', ar: 'فعّل حالة «متاح» وابدأ التوصيل' },
  workArea: { en: 'Area and vehicle', ar: 'منطقة العمل ووسيلة النقل' },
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
});

export const useActionMessages = defineMessages({
  pickedUp: { en: 'Order {{number}} is picked up', ar: 'تم استلام الطلب {{number}}' },
});

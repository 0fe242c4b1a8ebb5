import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  heading: { en: 'We are reviewing your application', ar: 'طلبك قيد المراجعة' },
  hint: {
    en: 'We will notify you as soon as it is decided.',
    ar: 'سنرسل لك إشعاراً فور انتهاء المراجعة.',
  },
  applied: { en: 'Application sent', ar: 'أُرسل الطلب' },
  inReview: { en: 'Our staff check the details', ar: 'يراجع موظفونا البيانات' },
});

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  verifyTitle: { en: 'Verify your identity first', ar: 'وثّق هويتك أولاً' },
  inReviewTitle: { en: 'We are reviewing your documents', ar: 'وثائقك قيد المراجعة' },
  verifyMessage: {
    en: 'This service is for verified accounts. Until you are verified, you can receive remittances, pay bills and buy bundles.',
    ar: 'هذه الخدمة للحسابات الموثّقة. وإلى أن يكتمل التوثيق يمكنك استلام الحوالات وسداد الفواتير وشراء الباقات.',
  },
  verifyAction: { en: 'Complete verification', ar: 'أكمل التوثيق' },
  staffTitle: { en: 'This area is for our staff', ar: 'هذا القسم لموظفي الشركة' },
  goHome: { en: 'Go to Home', ar: 'إلى الرئيسية' },
  crashTitle: { en: 'This screen could not be shown', ar: 'تعذّر عرض هذه الشاشة' },
  crashMessage: {
    en: 'Your money is not affected. Try opening it again.',
    ar: 'أموالك لم تتأثر. حاول فتحها مرة أخرى.',
  },
});

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  loanTitle: { en: 'A loan of {{amount}}', ar: 'على الرقم سلفة {{amount}}' },
  bundleLoanHint: {
    en: 'The bundle may not activate until it is repaid.',
    ar: 'قد لا تتفعّل الباقة قبل سدادها.',
  },
  repayLoan: { en: 'Repay', ar: 'سدّدها' },

  bundleQuestion: { en: 'Which bundle?', ar: 'اختر الباقة' },
  noBundles: {
    en: 'No bundles are on sale for this provider',
    ar: 'لا توجد باقات متاحة لهذه الشركة',
  },
  buyFor: { en: 'Activate for {{total}}', ar: 'تفعيل بمبلغ {{total}}' },
  bundlePinDescription: {
    en: 'To pay {{total}} for {{bundle}} on {{number}}',
    ar: 'لدفع {{total}} وتفعيل {{bundle}} للرقم {{number}}',
  },
  confirmBundle: { en: 'Confirm and activate', ar: 'تأكيد التفعيل' },
});

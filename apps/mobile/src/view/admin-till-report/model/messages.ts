import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  print: { en: 'Print', ar: 'طباعة' },
  tellerSignature: { en: 'Teller’s signature', ar: 'توقيع أمين الصندوق' },
  tillReport: { en: 'Day report', ar: 'يومية الصندوق' },
  pendingDeposits: {
    en: 'The till also holds {{amount}} of deposits that await approval.',
    ar: 'في الصندوق أيضاً {{amount}} من إيداعات تنتظر الاعتماد.',
  },
  dayOperations: { en: 'Counter operations', ar: 'عمليات الصندوق' },
  treasuryTransfer: { en: 'Treasury transfer', ar: 'تحويل من الخزينة أو إليها' },
});

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  awaitingSecondOperator: {
    en: 'The wallet changes only after another operator approves this.',
    ar: 'لن يتغير رصيد المحفظة حتى يعتمد العملية موظف آخر.',
  },
  openDeposit: { en: 'See the deposit', ar: 'عرض الإيداع الأصلي' },
  search: { en: 'Customer’s name or phone', ar: 'اسم العميل أو رقم هاتفه' },
});

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  receipt: { en: 'Receipt', ar: 'الإيصال' },
  fullIdHint: {
    en: 'Full ID number, not printed or shared',
    ar: 'رقم الهوية كاملاً، لا يُطبع ولا يُشارك',
  },
  print: { en: 'Print', ar: 'طباعة' },
  customerSignature: { en: 'Customer’s signature', ar: 'توقيع العميل' },
  awaitingSecondOperator: {
    en: 'The wallet changes only after another operator approves this.',
    ar: 'لن يتغير رصيد المحفظة حتى يعتمد العملية موظف آخر.',
  },
  reverse: { en: 'Reverse deposit', ar: 'عكس الإيداع' },
  reversalHint: {
    en: 'A second operator must approve. The customer then sees this reason.',
    ar: 'يلزم اعتماد موظف ثانٍ، وبعده يظهر السبب للعميل.',
  },
  requestReversal: { en: 'Request reversal', ar: 'اطلب عكس الإيداع' },
  openReversal: { en: 'See the reversal', ar: 'عرض طلب العكس' },
  openDeposit: { en: 'See the deposit', ar: 'عرض الإيداع الأصلي' },
});

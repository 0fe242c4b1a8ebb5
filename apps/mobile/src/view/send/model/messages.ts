import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Send remittance', ar: 'إرسال حوالة' },
  destinationQuestion: { en: 'Where is it going?', ar: 'إلى أين تريد الإرسال؟' },
  sendThrough: { en: 'Send through', ar: 'الإرسال عبر' },
  readyAtOnce: { en: 'ready at once', ar: 'جاهزة للاستلام فوراً' },
  collectedInCash: { en: 'cash at their branches', ar: 'تُستلم نقداً من فروعها' },
  feeOf: { en: 'Fee {{fee}}', ar: 'الرسوم {{fee}}' },
  feeAndTotal: { en: 'Fee {{fee}} · total {{total}}', ar: 'الرسوم {{fee}} · الإجمالي {{total}}' },
  feeWithRate: { en: 'Fee ({{rate}})', ar: 'الرسوم ({{rate}})' },
  minimumFee: { en: 'minimum', ar: 'الحد الأدنى' },
  recent: { en: 'Recent receivers', ar: 'أرسلت إليهم مؤخراً' },
  receiverQuestion: { en: 'Who is it for?', ar: 'لمن الحوالة؟' },
  nameHint: { en: 'In full, as written on their ID.', ar: 'كاملاً كما هو في بطاقته الشخصية.' },
  phoneHint: {
    en: 'We text the tracking code to this number.',
    ar: 'نرسل رقم الحوالة إلى هذا الهاتف برسالة نصية.',
  },
  amountQuestion: { en: 'How much for {{name}}?', ar: 'كم ترسل إلى {{name}}؟' },
  receives: { en: '{{name}} receives', ar: 'يصل إلى {{name}}' },
  compare: { en: 'Compare networks', ar: 'قارن بين الشبكات' },
  overBalance: {
    en: 'The total is more than your balance',
    ar: 'الإجمالي مع الرسوم أكبر من رصيدك',
  },
  reviewQuestion: { en: 'Check and send', ar: 'راجع الحوالة وأرسلها' },
  send: { en: 'Send remittance', ar: 'أرسل الحوالة' },
  pinDescription: {
    en: 'To pay {{total}} for a remittance to {{name}}',
    ar: 'لدفع {{total}} حوالةً إلى {{name}}',
  },
  confirm: { en: 'Confirm and send', ar: 'تأكيد وإرسال' },
});

import type { PayeeIdType } from '@qamariya/contracts/cash-desk';

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Cash desk', ar: 'الصندوق' },
  addBranch: { en: 'Add a branch', ar: 'إضافة فرع' },
  branchHint: {
    en: 'Cash is recorded in the till of the branch that you choose. This device remembers it.',
    ar: 'يُقيَّد النقد في صندوق الفرع الذي تختاره، ويحفظ هذا الجهاز اختيارك.',
  },
  recent: { en: 'Latest at this branch', ar: 'آخر عمليات الفرع' },
  noOperations: { en: 'No counter operations', ar: 'لا توجد عمليات' },
  noOperationsHint: {
    en: 'Deposits and payouts appear here with their receipts.',
    ar: 'تظهر هنا عمليات الإيداع والصرف مع إيصالاتها.',
  },
  scan: { en: 'Scan QR', ar: 'مسح رمز QR' },

  deposit: { en: 'Deposit', ar: 'إيداع' },
  depositorQuestion: { en: 'Whose wallet?', ar: 'في محفظة من؟' },
  depositorHint: {
    en: 'Type the customer’s number or scan their QR.',
    ar: 'اكتب رقم العميل أو امسح رمزه.',
  },
  amountQuestion: { en: 'How much cash?', ar: 'كم المبلغ المستلم؟' },
  depositQuestion: { en: 'Deposit {{amount}}?', ar: 'إيداع {{amount}}؟' },
  depositDescription: {
    en: '{{amount}} into the wallet of {{name}}',
    ar: '{{amount}} في محفظة {{name}}',
  },
  confirmDeposit: { en: 'I counted it, deposit', ar: 'عددتُ المبلغ، أودِعه' },

  payout: { en: 'Pay out', ar: 'صرف' },
  codeQuestion: { en: 'Which voucher?', ar: 'ما رقم القسيمة؟' },
  codeHint: {
    en: 'A withdrawal voucher, or the tracking code of a remittance. The receiver needs no account.',
    ar: 'قسيمة سحب أو رقم حوالة. لا يلزم أن يكون للمستلم حساب.',
  },
  code: { en: 'Voucher or tracking code', ar: 'رقم القسيمة أو الحوالة' },
  idQuestion: { en: 'Check the ID', ar: 'طابق الهوية' },
  payeeHint: { en: 'Pay only this person', ar: 'لا يُصرف إلا لصاحب هذا الاسم' },
  sender: { en: 'Sender', ar: 'المرسل' },
  type: { en: 'Type', ar: 'النوع' },
  idType: { en: 'Type of ID', ar: 'نوع الهوية' },
  idNumber: { en: 'ID number', ar: 'رقم الهوية' },
  pay: { en: 'Pay {{amount}}', ar: 'اصرف {{amount}}' },
  payoutDescription: { en: '{{amount}} in cash to {{name}}', ar: '{{amount}} نقداً إلى {{name}}' },
  handOverHint: {
    en: 'Hand over the cash only after the receipt appears.',
    ar: 'لا تسلّم النقد إلا بعد ظهور الإيصال.',
  },

  receipt: { en: 'Receipt', ar: 'الإيصال' },
  customer: { en: 'Customer', ar: 'العميل' },
  teller: { en: 'Teller', ar: 'الموظف' },
  decider: { en: 'Second operator', ar: 'الموظف الثاني' },
  fullIdHint: {
    en: 'Full ID number, not printed or shared',
    ar: 'رقم الهوية كاملاً، لا يُطبع ولا يُشارك',
  },
  print: { en: 'Print', ar: 'طباعة' },
  customerSignature: { en: 'Customer’s signature', ar: 'توقيع العميل' },
  tellerSignature: { en: 'Teller’s signature', ar: 'توقيع أمين الصندوق' },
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
  search: { en: 'Customer’s name or phone', ar: 'اسم العميل أو رقم هاتفه' },

  tillReport: { en: 'Day report', ar: 'يومية الصندوق' },
  pendingDeposits: {
    en: 'The till also holds {{amount}} of deposits that await approval.',
    ar: 'في الصندوق أيضاً {{amount}} من إيداعات تنتظر الاعتماد.',
  },
  dayOperations: { en: 'Counter operations', ar: 'عمليات الصندوق' },
  treasuryTransfer: { en: 'Treasury transfer', ar: 'تحويل مع الخزينة' },
});

export const usePayeeIdLabels = defineMessages<PayeeIdType>({
  national_id: { en: 'National ID', ar: 'بطاقة شخصية' },
  passport: { en: 'Passport', ar: 'جواز سفر' },
  family_card: { en: 'Family card', ar: 'بطاقة عائلية' },
  residence: { en: 'Residence permit', ar: 'إقامة' },
});

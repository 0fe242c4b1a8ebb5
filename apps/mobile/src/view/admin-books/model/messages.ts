import type { LedgerDifference } from '@qamariya/contracts/books';

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Books', ar: 'الدفاتر' },
  report: { en: 'Report', ar: 'التقرير' },

  balance: { en: 'Trial balance', ar: 'ميزان المراجعة' },
  asOf: { en: 'At the end of', ar: 'حتى نهاية يوم' },
  debits: { en: 'Debit balances', ar: 'الأرصدة المدينة' },
  credits: { en: 'Credit balances', ar: 'الأرصدة الدائنة' },
  balanced: { en: 'Debits equal credits', ar: 'المدين يساوي الدائن' },
  unbalanced: {
    en: 'Debits and credits differ. Run a ledger check',
    ar: 'المدين لا يساوي الدائن. شغّل فحص الدفاتر',
  },
  noBalances: { en: 'No balances in this currency', ar: 'لا توجد أرصدة بهذه العملة' },

  income: { en: 'Income', ar: 'الإيرادات' },
  remittanceFees: { en: 'Remittance fees', ar: 'رسوم الحوالات' },
  netIncome: { en: 'Net income', ar: 'صافي الإيرادات' },
  noIncome: { en: 'No income in this period', ar: 'لا توجد إيرادات في هذه الفترة' },
  exchangeResult: { en: 'Exchange result', ar: 'نتيجة المصارفة' },
  exchangeResultHint: {
    en: 'What the period’s exchanges took in less what they paid out, valued at today’s buy rates. It is not part of net income.',
    ar: 'ما دخل من مصارفات الفترة مطروحاً منه ما خرج، مقوَّماً بأسعار الشراء اليوم. لا يدخل في صافي الإيرادات.',
  },

  partners: { en: 'Partners', ar: 'الشركاء' },
  checks: { en: 'Checks', ar: 'الفحص' },
  checksHint: {
    en: 'Every day, each balance is recomputed from its entries, and held money is compared with the open items.',
    ar: 'يُعاد كل يوم حساب الأرصدة من قيودها، وتُطابق المبالغ المحجوزة مع العمليات المفتوحة.',
  },
  checkNow: { en: 'Check now', ar: 'افحص الآن' },
  checkStarted: { en: 'The check has started', ar: 'بدأ الفحص' },
  checkedCounts: {
    en: 'Entries: {{entries}} · Wallets: {{wallets}}',
    ar: 'القيود: {{entries}} · المحافظ: {{wallets}}',
  },
  openCustomer: { en: 'See the customer', ar: 'عرض العميل' },
  expected: { en: 'Expected', ar: 'المتوقع' },
  actual: { en: 'Found', ar: 'الموجود' },
  earlierChecks: { en: 'Earlier checks', ar: 'الفحوصات السابقة' },
});

export const useInvariantLabels = defineMessages<LedgerDifference['invariant']>({
  posting: { en: 'A posting does not balance', ar: 'قيد غير متوازن' },
  wallet: { en: 'A wallet differs from its entries', ar: 'رصيد محفظة لا يطابق قيودها' },
  holding: {
    en: '{{account}}: the balance differs from the open items',
    ar: '{{account}}: الرصيد لا يطابق العمليات المفتوحة',
  },
  day_totals: {
    en: '{{account}}: the reports differ from the entries',
    ar: '{{account}}: التقارير لا تطابق القيود',
  },
});

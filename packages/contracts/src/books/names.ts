import type { LocalizedText } from '../language';
import type { Account, EntryKind } from '../ledger';

export const ACCOUNT_NAMES: Record<Account, LocalizedText> = {
  wallet: { en: 'Customer wallets', ar: 'محافظ العملاء' },
  till: { en: 'Branch tills', ar: 'صناديق الفروع' },
  treasury: { en: 'Treasury', ar: 'الخزينة' },
  partner: { en: 'Partners', ar: 'الشركاء' },
  courier_cash: { en: 'Cash with couriers', ar: 'عُهد المندوبين' },
  trader_debt: { en: 'Trader debts', ar: 'مديونيات التجار' },
  remittances_payable: { en: 'Unpaid remittances', ar: 'حوالات لم تُصرف' },
  withdrawals_payable: { en: 'Open withdrawal vouchers', ar: 'قسائم سحب لم تُصرف' },
  order_escrow: { en: 'Held for orders', ar: 'مبالغ محجوزة للطلبات' },
  unmatched_cash: { en: 'Cash with no order', ar: 'نقد غير مرتبط بطلب' },
  ad_budgets: { en: 'Ad budgets', ar: 'ميزانيات الإعلانات' },
  bills_pending: { en: 'Pending bills', ar: 'فواتير معلّقة' },
  billers: { en: 'Telecom companies', ar: 'شركات الاتصالات' },
  exchange_position: { en: 'Exchange position', ar: 'مركز العملات' },
  fees: { en: 'Income', ar: 'الإيرادات' },
  losses: { en: 'Losses', ar: 'الخسائر' },
};

export const ENTRY_KIND_NAMES: Record<EntryKind, LocalizedText> = {
  remit_out: { en: 'Remittance sent', ar: 'إرسال حوالة' },
  remit_in: { en: 'Remittance collected', ar: 'استلام حوالة' },
  bill: { en: 'Bill payment', ar: 'سداد فاتورة' },
  bundle: { en: 'Bundle', ar: 'شراء باقة' },
  transfer: { en: 'Transfer', ar: 'تحويل' },
  sale: { en: 'Sale', ar: 'مبيعات' },
  purchase: { en: 'Purchase', ar: 'مشتريات' },
  refund: { en: 'Refund', ar: 'استرداد' },
  fee: { en: 'Fee', ar: 'رسوم' },
  commission: { en: 'Sales commission', ar: 'عمولة مبيعات' },
  deposit: { en: 'Cash deposit', ar: 'إيداع نقدي' },
  reversal: { en: 'Deposit reversal', ar: 'عكس إيداع' },
  withdrawal: { en: 'Cash withdrawal', ar: 'سحب نقدي' },
  exchange: { en: 'Exchange', ar: 'مصارفة' },
  settlement: { en: 'Settlement', ar: 'تسوية' },
  delivery: { en: 'Delivery', ar: 'توصيل' },
  cash_collection: { en: 'Cash collected', ar: 'تحصيل نقدي' },
  hand_in: { en: 'Courier’s cash handed in', ar: 'توريد عهدة' },
  debt: { en: 'Debt repayment', ar: 'سداد مديونية' },
  ad: { en: 'Advertising', ar: 'إعلانات' },
};

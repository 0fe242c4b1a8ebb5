import { defineRefusal } from '../http';
import { type Currency, formatMoney } from '../money';

export const UNVERIFIED_DAILY_LIMIT_YER = 500_000;

export const ledgerRefusals = {
  insufficientBalance: defineRefusal('insufficient_balance', 422, {
    en: 'Insufficient balance',
    ar: 'الرصيد غير كافٍ',
  }),
  walletFrozen: defineRefusal('wallet_frozen', 403, {
    en: 'This wallet is frozen. Contact us for help',
    ar: 'هذه المحفظة مجمّدة. تواصل معنا للمساعدة',
  }),
  accountClosed: defineRefusal('account_closed', 409, {
    en: 'The receiving account has been closed. Nothing was paid',
    ar: 'حساب المستلم مغلق. لم يُخصم أي مبلغ',
  }),
  totalChanged: defineRefusal(
    'total_changed',
    409,
    ({ total, currency }: { total: number; currency: Currency }) => ({
      en: `The total has changed to ${formatMoney(total, currency, 'en')}. Nothing was paid`,
      ar: `تغيّر الإجمالي إلى ${formatMoney(total, currency, 'ar')}. لم يُخصم أي مبلغ`,
    })
  ),
  dailyLimitExceeded: defineRefusal(
    'daily_limit_exceeded',
    422,
    ({ remaining }: { remaining: number }) => ({
      en: `This is over the daily limit of unverified accounts. ${formatMoney(remaining, 'YER', 'en')} remains today`,
      ar: `المبلغ يتجاوز السقف اليومي للحسابات غير الموثّقة. المتبقي اليوم ${formatMoney(remaining, 'YER', 'ar')}`,
    })
  ),
  idempotencyConflict: defineRefusal('idempotency_conflict', 409, {
    en: 'This payment key was already used for a different request',
    ar: 'مفتاح هذه العملية مستخدم في طلب مختلف',
  }),
  paymentVoided: defineRefusal('payment_voided', 409, {
    en: 'This payment was cancelled and nothing was paid',
    ar: 'أُلغيت هذه العملية ولم يُخصم أي مبلغ',
  }),
};

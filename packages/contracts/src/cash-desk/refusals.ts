import { defineRefusal } from '../http';

export const MAX_OPEN_WITHDRAWALS = 10;

export const cashRefusals = {
  depositorNotFound: defineRefusal('depositor_not_found', 404, {
    en: 'No customer has this number',
    ar: 'لا يوجد عميل بهذا الرقم',
  }),
  customerFrozen: defineRefusal('customer_frozen', 422, {
    en: 'This customer’s wallet is frozen',
    ar: 'محفظة هذا العميل مجمّدة',
  }),
  reversalPending: defineRefusal('reversal_pending', 409, {
    en: 'A reversal of this deposit is already waiting for approval',
    ar: 'يوجد طلب لعكس هذا الإيداع بانتظار الاعتماد',
  }),
  voucherNotFound: defineRefusal('voucher_not_found', 404, {
    en: 'Code not found',
    ar: 'رقم القسيمة غير موجود',
  }),
  voucherPaid: defineRefusal('voucher_paid', 409, {
    en: 'Already paid',
    ar: 'سبق صرف هذه القسيمة',
  }),
  voucherCancelled: defineRefusal('voucher_cancelled', 409, {
    en: 'The customer cancelled this voucher',
    ar: 'ألغى العميل هذه القسيمة',
  }),
  voucherExpired: defineRefusal('voucher_expired', 409, {
    en: 'This voucher has expired. The customer can make a new one in the app',
    ar: 'انتهت صلاحية هذه القسيمة. يستطيع العميل إنشاء قسيمة جديدة من التطبيق',
  }),
  tooManyVouchers: defineRefusal('too_many_vouchers', 422, {
    en: `You already have ${MAX_OPEN_WITHDRAWALS} open vouchers. Collect or cancel one first`,
    ar: `لديك ${MAX_OPEN_WITHDRAWALS} قسائم لم تُصرف. اصرف إحداها أو ألغِها أولاً`,
  }),
};

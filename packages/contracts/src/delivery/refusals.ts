import { defineRefusal } from '../http';
import { formatMoney } from '../money';

export const deliveryRefusals = {
  alreadyCourier: defineRefusal('already_courier', 409, {
    en: 'You are already registered as a courier',
    ar: 'أنت مسجّل مندوباً بالفعل',
  }),
  courierSuspended: defineRefusal('courier_suspended', 403, {
    en: 'Your courier account is suspended. Contact us for help',
    ar: 'حساب المندوب الخاص بك موقوف. تواصل معنا للمساعدة',
  }),
  courierNotEligible: defineRefusal('courier_not_eligible', 422, {
    en: 'Choose an approved courier who is neither the buyer nor the trader',
    ar: 'اختر مندوباً معتمداً غير المشتري والتاجر',
  }),
  cashLimitExceeded: defineRefusal(
    'cash_limit_exceeded',
    422,
    ({ available }: { available: number }) => ({
      en: `This courier has room for only ${formatMoney(available, 'YER', 'en')} under their cash limit`,
      ar: `المتبقي من سقف العهدة لهذا المندوب ${formatMoney(available, 'YER', 'ar')} فقط`,
    })
  ),
  handoverCodeRequired: defineRefusal('handover_code_required', 422, {
    en: 'Enter the hand-over code that the buyer gives you',
    ar: 'أدخل رمز التسليم الذي يعطيك إياه المشتري',
  }),
  wrongHandoverCode: defineRefusal(
    'wrong_handover_code',
    422,
    ({ remainingAttempts }: { remainingAttempts: number }) => ({
      en: `Wrong code. Tries left: ${remainingAttempts}`,
      ar: `الرمز غير صحيح. المحاولات المتبقية: ${remainingAttempts}`,
    })
  ),
  handoverCodeLocked: defineRefusal('handover_code_locked', 423, {
    en: 'No tries are left for this code. Send a photo of the delivery instead',
    ar: 'انتهت محاولات إدخال الرمز. أرسل صورة للتسليم بدلاً منه',
  }),
  cashAmountRequired: defineRefusal('cash_amount_required', 422, {
    en: 'Enter the cash that you collected',
    ar: 'أدخل المبلغ الذي استلمته نقداً',
  }),
  cashExceedsDue: defineRefusal('cash_exceeds_due', 422, ({ cashDue }: { cashDue: number }) => ({
    en: `This is more than the ${formatMoney(cashDue, 'YER', 'en')} due`,
    ar: `المبلغ أكبر من المطلوب، وهو ${formatMoney(cashDue, 'YER', 'ar')}`,
  })),
  notCashOrder: defineRefusal('not_cash_order', 422, {
    en: 'This order is paid by wallet. Collect no cash for it',
    ar: 'هذا الطلب مدفوع من المحفظة. لا تستلم عنه نقداً',
  }),
  handInExceedsCash: defineRefusal(
    'hand_in_exceeds_cash',
    422,
    ({ cashInHand }: { cashInHand: number }) => ({
      en: `This is more than the cash in hand, which is ${formatMoney(cashInHand, 'YER', 'en')}`,
      ar: `المبلغ أكبر من العهدة النقدية، وهي ${formatMoney(cashInHand, 'YER', 'ar')}`,
    })
  ),
};

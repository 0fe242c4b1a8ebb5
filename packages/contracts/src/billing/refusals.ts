import { defineRefusal } from '../http';
import { isolateLtr } from '../language';
import { formatMoney } from '../money';
import type { Provider } from './providers';

export const MAX_SAVED_NUMBERS = 30;

export const billingRefusals = {
  billerUnavailable: defineRefusal('biller_unavailable', 422, {
    en: 'Bills and bundles are unavailable right now. Nothing was paid',
    ar: 'خدمة الفواتير والباقات غير متاحة حالياً. لم يُخصم أي مبلغ',
  }),
  providerUnavailable: defineRefusal('provider_unavailable', 422, {
    en: 'Payments to this provider are unavailable right now',
    ar: 'السداد لهذه الشركة غير متاح حالياً',
  }),
  bundleUnavailable: defineRefusal('bundle_unavailable', 422, {
    en: 'This bundle is no longer on sale. Choose another',
    ar: 'هذه الباقة لم تعد متاحة. اختر باقة أخرى',
  }),
  invalidAccountNo: defineRefusal(
    'invalid_account_no',
    422,
    ({ name, patterns: [example = ''] }: Pick<Provider, 'name' | 'patterns'>) => ({
      en: `Check the number. ${name.en} numbers look like ${example}`,
      ar: `تأكد من الرقم. أرقام ${name.ar} تكون مثل ${isolateLtr(example)}`,
    })
  ),
  amountOutOfRange: defineRefusal(
    'amount_out_of_range',
    422,
    ({ minAmount, maxAmount }: Pick<Provider, 'minAmount' | 'maxAmount'>) => ({
      en: `This provider takes from ${formatMoney(minAmount, 'YER', 'en')} to ${formatMoney(maxAmount, 'YER', 'en')} in one payment`,
      ar: `تقبل هذه الشركة من ${formatMoney(minAmount, 'YER', 'ar')} إلى ${formatMoney(maxAmount, 'YER', 'ar')} في العملية الواحدة`,
    })
  ),
  accountNotFound: defineRefusal('bill_account_not_found', 404, {
    en: 'The provider has no account with this number. Check it',
    ar: 'هذا الرقم غير مسجّل لدى الشركة. تأكد منه',
  }),
  inquiryFailed: defineRefusal('bill_inquiry_failed', 424, {
    en: 'We could not check this number. You can still pay',
    ar: 'تعذّر الاستعلام عن الرقم، ويمكنك متابعة السداد',
  }),
  tooManySavedNumbers: defineRefusal('too_many_saved_numbers', 422, {
    en: `You can save up to ${MAX_SAVED_NUMBERS} numbers. Remove one first`,
    ar: `يمكنك حفظ ${MAX_SAVED_NUMBERS} رقماً كحد أقصى. احذف أحدها أولاً`,
  }),
  providerIdTaken: defineRefusal('provider_id_taken', 409, {
    en: 'Another provider already has this code',
    ar: 'هذا الرمز مستخدم لشركة أخرى',
  }),
  bundleCodeTaken: defineRefusal('bundle_code_taken', 409, {
    en: 'This provider already has a bundle with this code',
    ar: 'لدى هذه الشركة باقة أخرى بالرمز نفسه',
  }),
};

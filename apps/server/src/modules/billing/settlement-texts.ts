import type { LocalizedText } from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';

import type { BillerResult } from '#platform';

import type { PaymentRow } from './payments';

export const FAILURE_REASONS: Record<NonNullable<BillerResult['failureCode']>, LocalizedText> = {
  invalid_account: {
    en: 'The provider does not know this number',
    ar: 'الرقم غير مسجّل لدى الشركة',
  },
  invalid_amount: { en: 'The provider does not take this amount', ar: 'الشركة لا تقبل هذا المبلغ' },
  not_eligible: {
    en: 'This offer does not apply to this line',
    ar: 'هذا العرض غير متاح لهذا الخط',
  },
  provider_down: { en: 'The provider’s system is down for now', ar: 'نظام الشركة متوقف مؤقتاً' },
  declined: { en: 'The provider declined the payment', ar: 'رفضت الشركة العملية' },
};

function describeSuccess({ bundle, providerName, amount }: PaymentRow): LocalizedText {
  if (bundle) {
    return {
      en: `The ${providerName.en} bundle ${bundle.name.en} is active`,
      ar: `تم تفعيل باقة ${bundle.name.ar} من ${providerName.ar}`,
    };
  }
  return {
    en: `Your ${providerName.en} payment of ${formatMoney(amount, 'YER', 'en')} is confirmed`,
    ar: `تم سداد ${providerName.ar} بمبلغ ${formatMoney(amount, 'YER', 'ar')}`,
  };
}

function describeFailure({ bundle, providerName, amount }: PaymentRow): LocalizedText {
  const attempt = bundle
    ? {
        en: `The bundle ${bundle.name.en} was not activated`,
        ar: `تعذّر تفعيل باقة ${bundle.name.ar}`,
      }
    : { en: `Your ${providerName.en} payment failed`, ar: `تعذّر سداد ${providerName.ar}` };
  return {
    en: `${attempt.en}. ${formatMoney(amount, 'YER', 'en')} is back in your wallet`,
    ar: `${attempt.ar}، وأعدنا ${formatMoney(amount, 'YER', 'ar')} إلى محفظتك`,
  };
}

export function describeSettlement(payment: PaymentRow): LocalizedText {
  return payment.status === 'success' ? describeSuccess(payment) : describeFailure(payment);
}

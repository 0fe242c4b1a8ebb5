import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  forgotPin: { en: 'Forgot your PIN?', ar: 'نسيت رمزك السري؟' },
  enterPin: { en: 'Enter your PIN', ar: 'أدخل الرمز السري' },
  checking: { en: 'Checking your payment', ar: 'نتحقق من عمليتك' },
  checkingHint: {
    en: 'The connection dropped before the answer arrived. Do not pay again: we are asking for the result.',
    ar: 'انقطع الاتصال قبل وصول الرد. لا تدفع مرة أخرى، فنحن نستعلم عن النتيجة.',
  },
  notReceived: { en: 'Your payment has not reached us', ar: 'لم تصلنا عمليتك' },
  notReceivedHint: {
    en: 'Nothing has been paid. Trying again is safe: it can only be paid once.',
    ar: 'لم يُخصم أي مبلغ. أعد المحاولة باطمئنان، فلن تُنفَّذ العملية إلا مرة واحدة.',
  },
  cancelPayment: { en: 'Cancel this payment', ar: 'إلغاء العملية' },
  cancelled: { en: 'Cancelled. Nothing was paid', ar: 'أُلغيت العملية ولم يُخصم أي مبلغ' },
});

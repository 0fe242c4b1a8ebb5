import { defineRefusal } from '../http';
import { getAdenTime } from '../time';

export const identityRefusals = {
  wrongOtp: defineRefusal('wrong_code', 422, {
    en: 'That code is not correct',
    ar: 'رمز التحقق غير صحيح',
  }),
  otpExpired: defineRefusal('code_expired', 422, {
    en: 'This code is no longer valid. Ask for a new one',
    ar: 'انتهت صلاحية رمز التحقق. اطلب رمزاً جديداً',
  }),
  wrongPin: defineRefusal('wrong_pin', 403, ({ attemptsLeft }: { attemptsLeft: number }) => ({
    en: `Wrong PIN. Attempts left: ${attemptsLeft}`,
    ar: `الرمز السري غير صحيح. المحاولات المتبقية: ${attemptsLeft}`,
  })),
  pinLocked: defineRefusal('pin_locked', 423, ({ lockedUntil }: { lockedUntil: string }) => {
    const time = getAdenTime(new Date(lockedUntil));
    return {
      en: `Too many wrong PINs. Payments and sign-in are locked for 30 minutes, until ${time} Yemen time`,
      ar: `أخطأت في الرمز السري عدة مرات. أُوقف الدفع والدخول 30 دقيقة، حتى ${time} بتوقيت اليمن`,
    };
  }),
  pinResetRequired: defineRefusal('pin_reset_required', 423, {
    en: 'Too many wrong PINs. Reset your PIN to continue',
    ar: 'أخطأت في الرمز السري مرات كثيرة. أعد تعيينه للمتابعة',
  }),
  debitsHeld: defineRefusal('debits_held', 423, ({ hoursLeft }: { hoursLeft: number }) => ({
    en: `For your safety, payments wait 24 hours after an account recovery. Hours left: ${hoursLeft}`,
    ar: `حفاظاً على أموالك يتوقف الدفع 24 ساعة بعد استعادة الحساب. الساعات المتبقية: ${hoursLeft}`,
  })),
  registrationIncomplete: defineRefusal('registration_incomplete', 403, {
    en: 'Add your name, date of birth and ID photo first',
    ar: 'أضف اسمك وتاريخ ميلادك وصورة هويتك أولاً',
  }),
  verificationRequired: defineRefusal('verification_required', 403, {
    en: 'Complete verification to use this service',
    ar: 'أكمل توثيق هويتك لاستخدام هذه الخدمة',
  }),
};

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  signIn: { en: 'Sign in', ar: 'تسجيل الدخول' },
  register: { en: 'New account', ar: 'حساب جديد' },
  phoneQuestion: { en: 'What is your phone number?', ar: 'ما رقم هاتفك؟' },
  pinQuestion: { en: 'Enter your PIN', ar: 'أدخل رمزك السري' },
  pinHint: { en: 'Welcome back.', ar: 'أهلاً بعودتك.' },
  forgotPin: { en: 'Forgot your PIN?', ar: 'نسيت رمزك السري؟' },
  recover: { en: 'Lost your number or PIN?', ar: 'فقدت رقمك أو نسيت رمزك؟' },
  recoverHint: { en: 'Recover your account with a short video', ar: 'استعد حسابك بفيديو قصير' },
  notice: { en: 'Privacy notice', ar: 'إشعار الخصوصية' },
  noticeHint: { en: 'You accept it by continuing', ar: 'متابعتك تعني موافقتك عليه' },
});

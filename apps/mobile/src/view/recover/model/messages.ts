import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Recover your account', ar: 'استعادة الحساب' },
  causeQuestion: { en: 'What happened?', ar: 'ما الذي حدث؟' },
  causeHint: {
    en: 'Your money is safe, and we will get you back in.',
    ar: 'أموالك محفوظة، وسنساعدك على العودة إلى حسابك.',
  },
  forgottenPin: { en: 'I forgot my PIN', ar: 'نسيت رمزي السري' },
  forgottenPinHint: { en: 'I still get SMS on my number', ar: 'ما زالت الرسائل تصل إلى رقمي' },
  lostPhone: { en: 'I lost my phone number', ar: 'فقدت رقم هاتفي' },
  lostPhoneHint: { en: 'Move my account to a new number', ar: 'أريد نقل حسابي إلى رقم جديد' },
  process: {
    en: 'You choose a new PIN and record a short video. Our staff compare it with your ID.',
    ar: 'ستختار رمزاً سرياً جديداً وتسجّل فيديو قصيراً يقارنه موظفونا بهويتك.',
  },
  accountPhoneQuestion: { en: 'What is your account’s number?', ar: 'ما رقم الهاتف المسجّل؟' },
  newPhoneQuestion: { en: 'What is your new number?', ar: 'ما رقمك الجديد؟' },
  lostAccountQuestion: { en: 'Which account is yours?', ar: 'ما بيانات حسابك؟' },
  lostAccountHint: { en: 'We use these to find it.', ar: 'نستخدمها للعثور على حسابك.' },
  oldPhone: { en: 'Old phone number', ar: 'رقم الهاتف السابق' },
  submitted: { en: 'We have your request', ar: 'وصلنا طلبك' },
  videoSent: { en: 'Video sent', ar: 'أُرسل الفيديو' },
  reviewing: { en: 'Our staff compare it with your ID', ar: 'يقارنه موظفونا بهويتك' },
  reviewingNote: { en: 'The result comes by SMS.', ar: 'تصلك النتيجة في رسالة نصية.' },
  signInAgain: { en: 'You sign in with your new PIN', ar: 'تسجّل الدخول برمزك الجديد' },
  holdNote: {
    en: 'For your safety, payments then wait 24 hours.',
    ar: 'يتوقف الدفع بعدها 24 ساعة حفاظاً على أموالك.',
  },
});

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Delete my data', ar: 'حذف بياناتي' },
  visitorTitle: { en: 'Delete your Qamariya account', ar: 'حذف حسابك في قمرية' },
  visitorMessage: {
    en: 'Sign in, confirm with your PIN, and our staff review the request. We send an SMS when the account is closed.',
    ar: 'سجّل الدخول وأكّد الطلب برمزك السري، ثم يراجعه موظفونا. نرسل إليك رسالة نصية عند إغلاق الحساب.',
  },
  signIn: { en: 'Sign in to continue', ar: 'سجّل الدخول للمتابعة' },
  notice: { en: 'Read the privacy notice', ar: 'اقرأ إشعار الخصوصية' },
  consequences: { en: 'What happens', ar: 'ماذا سيحدث؟' },
  erased: { en: 'Your personal data is deleted for good', ar: 'تُحذف بياناتك الشخصية نهائياً' },
  erasedHint: {
    en: 'Name, number, ID, photos, video, addresses and devices',
    ar: 'الاسم والرقم والهوية والصور والفيديو والعناوين والأجهزة',
  },
  kept: { en: 'We keep a record of past payments', ar: 'نحتفظ بسجل العمليات السابقة' },
  keptHint: {
    en: 'The law requires it. They no longer carry your name',
    ar: 'دون اسمك، لأن القانون يلزمنا بذلك',
  },
  reusable: { en: 'Your number is free again', ar: 'يمكنك العودة بالرقم نفسه' },
  reusableHint: {
    en: 'You can open a new, empty account with it',
    ar: 'تفتح به حساباً جديداً بلا سجل سابق',
  },
  blockers: { en: 'Settle before the account can close', ar: 'ما يلزم تسويته قبل الإغلاق' },
  blockersHint: {
    en: 'You can ask now and settle these afterwards.',
    ar: 'يمكنك تقديم الطلب الآن وتسوية ما يلي لاحقاً.',
  },
  noBlockers: { en: 'Nothing is left to settle', ar: 'لا يوجد في حسابك ما يحتاج إلى تسوية' },
  request: { en: 'Request deletion', ar: 'اطلب حذف حسابي' },
  pinDescription: {
    en: 'You can withdraw the request until the account is closed.',
    ar: 'يمكنك التراجع عن الطلب ما دام الحساب لم يُغلق.',
  },
  requested: { en: 'Request sent', ar: 'أُرسل الطلب' },
  reviewing: { en: 'Our staff review it', ar: 'يراجعه موظفونا' },
  approved: { en: 'Approved', ar: 'تمت الموافقة' },
  closing: { en: 'The account closes', ar: 'يُغلق الحساب' },
  closingNote: {
    en: 'By itself, once nothing is left to settle',
    ar: 'تلقائياً بعد تسوية كل ما فيه',
  },
  withdraw: { en: 'Keep my account', ar: 'إلغاء طلب الحذف' },
  withdrawn: { en: 'The request is withdrawn', ar: 'أُلغي طلب الحذف' },
  rejected: { en: 'Your last request was declined', ar: 'رُفض طلبك السابق' },
});

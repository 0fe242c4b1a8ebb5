import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Ask for a refund', ar: 'طلب استرداد' },
  question: { en: 'Which items have a problem?', ar: 'أي المنتجات فيها مشكلة؟' },
  quantity: { en: 'Quantity to refund', ar: 'الكمية المستردة' },
  chooseItem: {
    en: 'Choose the quantity of at least one item',
    ar: 'حدّد كمية منتج واحد على الأقل',
  },
  reason: { en: 'What is wrong?', ar: 'ما المشكلة؟' },
  photos: { en: 'Photos (optional)', ar: 'صور (اختياري)' },
  photosHint: {
    en: 'A clear photo helps the shop decide sooner',
    ar: 'الصورة الواضحة تسرّع رد المتجر',
  },
  amount: { en: 'To your wallet, if agreed', ar: 'يعود إلى محفظتك عند الموافقة' },
  cashLimit: {
    en: 'A refund cannot exceed the cash that you paid. You can get back up to {{amount}}',
    ar: 'لا يتجاوز الاسترداد ما دفعته نقداً. يمكنك استرداد {{amount}} كحد أقصى',
  },
  process: {
    en: 'The shop answers first. If it objects or does not answer, our staff decide. The delivery fee is not refunded.',
    ar: 'يصل طلبك إلى المتجر أولاً، فإن اعترض أو لم يردّ فصل فيه موظفونا. رسوم التوصيل لا تُسترد.',
  },
  submit: { en: 'Send the request', ar: 'إرسال طلب الاسترداد' },
  sent: { en: 'Your request was sent to the shop', ar: 'أرسلنا طلب الاسترداد إلى المتجر' },
  unavailableTitle: { en: 'A refund cannot be requested now', ar: 'لا يمكن طلب الاسترداد الآن' },
  alreadySent: { en: 'We have your refund request', ar: 'وصلنا طلب الاسترداد' },
  viewOrder: { en: 'View the order', ar: 'عرض الطلب' },
  unavailableHint: {
    en: 'You can ask for a limited time after delivery, for items not yet refunded, up to the amount that you paid.',
    ar: 'الاسترداد متاح لمدة محدودة بعد التسليم، للمنتجات التي لم تُسترد قيمتها، وفي حدود ما دفعته.',
  },
});

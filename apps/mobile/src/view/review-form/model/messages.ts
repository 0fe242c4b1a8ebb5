import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Rate your order', ar: 'قيّم طلبك' },
  hint: {
    en: 'Your review is public, with your first name only.',
    ar: 'يظهر تقييمك للجميع مع اسمك الأول فقط.',
  },
  text: { en: 'Your opinion (optional)', ar: 'رأيك (اختياري)' },
  placeholder: { en: 'Was it as described?', ar: 'هل كان المنتج مطابقاً للوصف؟' },
  publish: { en: 'Publish review', ar: 'نشر التقييم' },
  published: { en: 'Thank you. Your review is published', ar: 'شكراً لك. نُشر تقييمك' },
});

import { defineMessages } from '~/shared/i18n';

export const useReviewMessages = defineMessages({
  reviews: { en: 'Reviews', ar: 'التقييمات' },
  noReviews: { en: 'No reviews yet', ar: 'لا توجد تقييمات بعد' },
  noReviewsHint: {
    en: 'Buyers write a review after their order arrives.',
    ar: 'يكتب المشترون تقييمهم بعد استلام طلباتهم.',
  },
  shopReply: { en: 'The shop’s reply', ar: 'ردّ المتجر' },
});

export const useReportMessages = defineMessages({
  product: { en: 'Report this product', ar: 'الإبلاغ عن هذا المنتج' },
  review: { en: 'Report this review', ar: 'الإبلاغ عن هذا التقييم' },
  privacy: {
    en: 'Only our staff see who reported it.',
    ar: 'بلاغك سرّي ولا يراه إلا موظفونا.',
  },
  cause: { en: 'What is wrong?', ar: 'ما المشكلة؟' },
  note: { en: 'Details', ar: 'التفاصيل' },
  send: { en: 'Send report', ar: 'إرسال البلاغ' },
  sent: { en: 'Thank you. We will look into it', ar: 'شكراً لك. سنراجع بلاغك' },
});

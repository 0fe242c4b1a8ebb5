import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  unanswered: { en: 'Unanswered', ar: 'بانتظار ردّك' },
  nothingToAnswer: { en: 'No review is waiting for your reply', ar: 'لا توجد تقييمات تنتظر ردّك' },
  reply: { en: 'Reply', ar: 'اكتب ردّاً' },
  editReply: { en: 'Edit reply', ar: 'تعديل الرد' },
  replyText: { en: 'Your reply', ar: 'ردّك' },
  replyHint: { en: 'Everyone sees it under the review.', ar: 'يظهر للجميع تحت التقييم.' },
  publish: { en: 'Publish reply', ar: 'نشر الرد' },
});

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Courier jobs', ar: 'مهام التوصيل' },
  jobGone: { en: 'This job is no longer open', ar: 'هذه المهمة لم تعد مفتوحة' },
  jobGoneHint: {
    en: 'It was finished, cancelled or given to another courier.',
    ar: 'اكتملت أو أُلغيت أو نُقلت إلى مندوب آخر.',
  },
  showJobs: { en: 'Show my jobs', ar: 'اعرض مهامي' },
  contents: { en: 'In the parcel', ar: 'محتويات الطرد' },
  pay: { en: 'Your pay', ar: 'أجرتك' },
  dueAt: { en: 'Due by', ar: 'آخر موعد' },
});

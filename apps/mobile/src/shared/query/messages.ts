import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  offline: { en: "You're offline", ar: 'أنت غير متصل' },
  offlineHint: {
    en: 'This will load as soon as you are connected.',
    ar: 'سيظهر المحتوى فور عودة الاتصال.',
  },
  lastUpdated: { en: 'Last updated {{time}}', ar: 'آخر تحديث {{time}}' },
  loadFailed: { en: 'We could not load this', ar: 'تعذّر التحميل' },
  noReply: {
    en: 'We could not reach Qamariya. Check your connection and try again',
    ar: 'تعذّر الوصول إلى قمرية. تحقّق من اتصالك وأعد المحاولة',
  },
  unexpected: { en: 'Something went wrong. Try again', ar: 'حدث خلل غير متوقع. أعد المحاولة' },
});

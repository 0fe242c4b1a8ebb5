import { commonRefusals } from '@qamariya/contracts/http';

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  offline: { en: "You're offline", ar: 'أنت غير متصل' },
  offlineHint: {
    en: 'This will load as soon as you are connected.',
    ar: 'سيظهر المحتوى فور عودة الاتصال.',
  },
  lastUpdated: { en: 'Last updated {{time}}', ar: 'آخر تحديث {{time}}' },
  loadFailed: { en: 'We could not load this', ar: 'تعذّر التحميل' },
  notFound: { en: 'This is not available', ar: 'هذا المحتوى غير متاح' },
  notFoundHint: {
    en: 'It may have been closed or removed. Go back and choose another.',
    ar: 'ربما أُغلق أو حُذف. ارجع واختر غيره.',
  },
  noReply: {
    en: 'We could not reach Qamariya. Check your connection and try again',
    ar: 'تعذّر الوصول إلى قمرية. تحقّق من اتصالك وأعد المحاولة',
  },
  unexpected: { en: 'Something went wrong. Try again', ar: 'حدث خلل غير متوقع. أعد المحاولة' },
  serverError: commonRefusals.internalError().text,
});

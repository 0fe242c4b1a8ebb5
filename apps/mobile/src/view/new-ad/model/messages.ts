import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'New ad', ar: 'إعلان جديد' },
  contentQuestion: { en: 'What will it show?', ar: 'عن ماذا تعلن؟' },
  contentHint: { en: 'This is how it will look on Home.', ar: 'هكذا سيظهر في الصفحة الرئيسية.' },
  titlePreview: { en: 'Your title goes here', ar: 'عنوان إعلانك هنا' },
  adTitle: { en: 'Title', ar: 'عنوان الإعلان' },
  image: { en: 'Picture', ar: 'الصورة' },
  imageHint: { en: 'A square picture looks best.', ar: 'الصورة المربعة هي الأنسب.' },
  targetSearch: { en: 'Search for a shop or product', ar: 'ابحث عن متجر أو منتج' },
  shop: { en: 'Shop', ar: 'متجر' },
  scheduleQuestion: { en: 'When, and to whom?', ar: 'متى يظهر، ولمن؟' },
  scheduleHint: {
    en: 'Both days are included, in Yemen time.',
    ar: 'تشمل المدة أول يوم وآخر يوم بتوقيت اليمن.',
  },
  budgetQuestion: { en: 'What is the budget?', ar: 'كم ميزانية الإعلان؟' },
  budgetRange: { en: 'From {{min}} to {{max}}.', ar: 'من {{min}} إلى {{max}}' },
  maxImpressions: { en: 'Views, at most', ar: 'أقصى عدد للمشاهدات' },
  held: { en: 'Held now', ar: 'يُحجز الآن' },
  refundNote: {
    en: 'What is not spent returns to your wallet when the ad ends, is stopped or is rejected.',
    ar: 'يعود باقي الميزانية إلى محفظتك عند انتهاء الإعلان أو إيقافه أو رفضه.',
  },
  submit: { en: 'Send for review', ar: 'إرسال للمراجعة' },
  pinDescription: {
    en: 'To hold {{total}} as the budget of your ad',
    ar: 'لحجز {{total}} ميزانيةً لإعلانك',
  },
});

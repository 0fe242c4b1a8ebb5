import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  adTitle: { en: 'Your ad', ar: 'إعلانك' },
  inReview: {
    en: 'We are reviewing your ad and will notify you. If it is rejected, the whole budget returns to you.',
    ar: 'نراجع إعلانك وسنُشعرك بالنتيجة. إن رُفض تعود إليك الميزانية كاملة.',
  },
  targetUnavailable: {
    en: 'Your ad is not shown, and costs nothing, while its shop or product is out of the store.',
    ar: 'لا يظهر إعلانك ولا يُخصم منه شيء ما دام متجره أو منتجه غير معروض.',
  },
  impressions: { en: 'Views', ar: 'المشاهدات' },
  clicks: { en: 'Clicks', ar: 'النقرات' },
  clickRate: { en: 'Click rate', ar: 'نسبة النقر' },
  byDay: { en: 'By day', ar: 'حسب اليوم' },
  bestDay: { en: 'Best day: {{date}} ({{total}})', ar: 'أفضل يوم: {{date}} ({{total}})' },
  noCounts: { en: 'None in these days', ar: 'لا شيء في هذه الأيام' },
  spent: { en: 'Spent', ar: 'المصروف' },
  remaining: { en: 'Remaining', ar: 'المتبقي' },
  refunded: { en: 'Returned to your wallet', ar: 'أُعيد إلى محفظتك' },
  stop: { en: 'Stop the ad', ar: 'إيقاف الإعلان' },
  stopQuestion: { en: 'Stop this ad for good?', ar: 'إيقاف هذا الإعلان نهائياً؟' },
  stopMessage: {
    en: 'The unspent budget, now {{amount}}, returns to your wallet.',
    ar: 'يعود إلى محفظتك باقي الميزانية، وهو الآن {{amount}}.',
  },
  newAd: { en: 'Create another ad', ar: 'أنشئ إعلاناً جديداً' },
});

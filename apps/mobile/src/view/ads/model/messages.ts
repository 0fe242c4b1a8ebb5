import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Ads manager', ar: 'إدارة الإعلانات' },
  invitationTitle: { en: 'Advertise on Qamariya’s Home', ar: 'أعلن في الصفحة الرئيسية لقمرية' },
  invitationMessage: {
    en: 'Reach customers inside Yemen and abroad. You pay only when your ad is seen, and the rest of the budget returns to you.',
    ar: 'يصل إعلانك إلى عملائنا داخل اليمن وخارجه. تدفع عن المشاهدات فقط، ويعود إليك باقي الميزانية.',
  },
  register: { en: 'Register the company', ar: 'تسجيل الشركة' },
  company: { en: 'Company details', ar: 'بيانات الشركة' },
  companyNameHint: { en: 'It is shown on your ads.', ar: 'يظهر هذا الاسم على إعلاناتك.' },
  contactUs: { en: 'Contact us', ar: 'تواصل معنا' },
  newAd: { en: 'New ad', ar: 'إعلان جديد' },
  emptyTitle: { en: 'No ads yet', ar: 'لا توجد إعلانات بعد' },
  emptyMessage: {
    en: 'A picture, a title and a budget are all that your first ad needs.',
    ar: 'يكفيك لإعلانك الأول صورة وعنوان وميزانية.',
  },
  spentOfBudget: { en: '{{spent}} of {{budget}} spent', ar: 'صُرف {{spent}} من {{budget}}' },
});

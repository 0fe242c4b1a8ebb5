import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  applyTitle: { en: 'Open a shop', ar: 'افتح متجرك' },
  identityQuestion: { en: 'Tell buyers about your shop', ar: 'عرّف المشترين بمتجرك' },
  identityHint: {
    en: 'Opening is free. We take {{commission}} of what you sell, and the rest goes to your wallet.',
    ar: 'فتح المتجر مجاني. عمولتنا {{commission}} من مبيعاتك، والباقي يدخل محفظتك.',
  },
  pickupQuestion: { en: 'Where does the courier pick up?', ar: 'من أين يستلم المندوب؟' },
  pickupHint: { en: 'Buyers see only the governorate.', ar: 'لا يرى المشترون إلا المحافظة.' },
  apply: { en: 'Send application', ar: 'إرسال الطلب' },
  rejected: { en: 'Your application was not approved', ar: 'لم تتم الموافقة على طلبك' },
  startSelling: { en: 'Add products and start selling', ar: 'أضف منتجاتك وابدأ البيع' },
});

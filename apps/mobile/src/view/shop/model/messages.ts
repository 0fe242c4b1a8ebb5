import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  noProducts: { en: 'No products yet', ar: 'لا توجد منتجات بعد' },
  shopRating: { en: 'Rating', ar: 'التقييم' },
  shopOrders: { en: 'Orders delivered', ar: 'طلبات مسلَّمة' },
  shopSince: { en: 'With us since', ar: 'معنا منذ' },
  shopSections: { en: 'Sections of the shop', ar: 'أقسام المتجر' },
});

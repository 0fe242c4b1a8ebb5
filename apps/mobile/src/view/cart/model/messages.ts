import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  cart: { en: 'Cart', ar: 'السلة' },
  checkout: { en: 'Checkout', ar: 'إتمام الطلب' },
  goodsTotal: { en: 'Subtotal', ar: 'المجموع قبل التوصيل' },
  severalShops: {
    en: 'Each shop sends its items as a separate order.',
    ar: 'يرسل كل متجر منتجاته في طلب مستقل.',
  },
  reviewChanges: {
    en: 'Review the changed items to continue',
    ar: 'راجع المنتجات التي تغيّرت لتتابع',
  },
});

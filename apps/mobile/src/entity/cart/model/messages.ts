import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  cart: { en: 'Cart', ar: 'السلة' },
  quantity: { en: 'Quantity', ar: 'الكمية' },
  increase: { en: 'Increase quantity', ar: 'زيادة الكمية' },
  decrease: { en: 'Decrease quantity', ar: 'إنقاص الكمية' },
});

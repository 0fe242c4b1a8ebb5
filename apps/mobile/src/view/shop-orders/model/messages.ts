import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  orders: { en: 'Orders', ar: 'الطلبات' },
  noOrdersHint: {
    en: 'We will tell you as soon as an order comes in.',
    ar: 'سنخبرك فور وصول أي طلب جديد.',
  },
});

import { defineMessages } from '~/shared/i18n';

export const useShopMessages = defineMessages({
  verifiedTrader: { en: 'Verified trader', ar: 'تاجر موثّق' },
  deliveredOrders: {
    en: { one: '1 order delivered', other: '{{count}} orders delivered' },
    ar: {
      zero: 'لم يسلّم طلبات بعد',
      one: 'سلّم طلباً واحداً',
      two: 'سلّم طلبين',
      few: 'سلّم {{count}} طلبات',
      many: 'سلّم {{count}} طلباً',
      other: 'سلّم {{count}} طلب',
    },
  },
  paused: {
    en: 'This shop is not taking orders at the moment',
    ar: 'هذا المتجر لا يستقبل الطلبات حالياً',
  },
  pickupAddress: { en: 'Pickup address', ar: 'عنوان الاستلام' },
  viewInStore: { en: 'View as a buyer', ar: 'عرض كما يراه المشتري' },
});

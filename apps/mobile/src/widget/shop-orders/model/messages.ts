import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  orders: { en: 'Orders', ar: 'الطلبات' },
  placed: { en: 'New', ar: 'جديدة' },
  accepted: { en: 'Preparing', ar: 'قيد التجهيز' },
  ready: { en: 'Ready', ar: 'جاهزة' },
  picked_up: { en: 'On the way', ar: 'في الطريق' },
  delivered: { en: 'Delivered', ar: 'مسلَّمة' },
  cancelled: { en: 'Cancelled', ar: 'ملغاة' },
});

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  search: { en: 'Shop, owner or phone', ar: 'المتجر أو المالك أو الهاتف' },
  noDescription: { en: 'No description', ar: 'لا يوجد وصف' },
  deliveredOrders: { en: 'Orders delivered', ar: 'الطلبات المسلَّمة' },
  rating: { en: 'Rating', ar: 'التقييم' },
  suspend: { en: 'Suspend shop', ar: 'إيقاف المتجر' },
  suspendHint: {
    en: 'The owner will read this. Open orders still finish.',
    ar: 'سيصل هذا السبب إلى المالك، وتستمر الطلبات المفتوحة.',
  },
  suspended: {
    en: 'This shop is suspended and hidden from buyers',
    ar: 'هذا المتجر موقوف ولا يراه المشترون',
  },
  reinstate: { en: 'End suspension', ar: 'رفع الإيقاف' },
  shopList: { en: 'Shop list', ar: 'قائمة المتاجر' },
});

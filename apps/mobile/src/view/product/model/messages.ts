import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  photos: { en: 'Product photos', ar: 'صور المنتج' },
  nextPhoto: { en: 'Next photo', ar: 'الصورة التالية' },
  options: { en: 'Options', ar: 'الخيارات' },
  description: { en: 'About this product', ar: 'عن المنتج' },
  destination: { en: 'Deliver to', ar: 'التوصيل إلى' },
  changeDestination: { en: 'Tap to choose your governorate', ar: 'اضغط لاختيار محافظتك' },
  payment: { en: 'Pay by wallet or on delivery', ar: 'ادفع من المحفظة أو عند الاستلام' },
  paymentHint: {
    en: 'The trader is paid once you have it',
    ar: 'لا يصل المبلغ إلى التاجر إلا بعد استلام طلبك',
  },
  moreFromShop: { en: 'More from this shop', ar: 'المزيد من هذا المتجر' },
  addToCart: { en: 'Add to cart', ar: 'أضف إلى السلة' },
  viewCart: { en: 'View cart', ar: 'عرض السلة' },
  inCart: { en: 'In your cart: {{quantity}}', ar: 'في سلّتك: {{quantity}}' },
  unavailable: { en: 'This product is no longer available', ar: 'لم يعد هذا المنتج متاحاً' },
  browse: { en: 'See other products', ar: 'تصفّح منتجات أخرى' },
});

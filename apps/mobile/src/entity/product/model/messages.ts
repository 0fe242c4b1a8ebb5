import { defineMessages } from '~/shared/i18n';

export const useProductMessages = defineMessages({
  products: { en: 'Products', ar: 'المنتجات' },
  category: { en: 'Category', ar: 'التصنيف' },
  price: { en: 'Price', ar: 'السعر' },
  share: { en: 'Share link', ar: 'مشاركة الرابط' },
  outOfStock: { en: 'Out of stock', ar: 'نفدت الكمية' },
  unitsLeft: {
    en: { one: 'Only 1 left', other: 'Only {{count}} left' },
    ar: {
      zero: 'لم يبقَ شيء',
      one: 'بقيت قطعة واحدة',
      two: 'بقيت قطعتان',
      few: 'بقيت {{count}} قطع',
      many: 'بقيت {{count}} قطعة',
      other: 'بقيت {{count}} قطعة',
    },
  },
  previousPrice: { en: 'Was {{price}}', ar: 'السعر السابق {{price}}' },
  discount: { en: '{{percent}} off', ar: 'خصم {{percent}}' },
  addFavourite: { en: 'Add to favourites', ar: 'إضافة إلى المفضلة' },
  removeFavourite: { en: 'Remove from favourites', ar: 'إزالة من المفضلة' },
  favouriteFailed: {
    en: 'We could not update your favourites. Check your connection',
    ar: 'تعذّر تحديث المفضلة. تحقّق من اتصالك',
  },
  priceFrom: { en: 'From', ar: 'من' },
});

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  favourites: { en: 'Favourites', ar: 'المفضلة' },
  noFavourites: { en: 'No favourites yet', ar: 'مفضلتك فارغة' },
  noFavouritesHint: {
    en: 'Tap the heart on a product to keep it here.',
    ar: 'اضغط على القلب في أي منتج ليبقى هنا.',
  },
  browse: { en: 'Browse the store', ar: 'تصفّح المتجر' },
});

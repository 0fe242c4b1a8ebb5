import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Store', ar: 'المتجر' },
  search: { en: 'Search the store', ar: 'ابحث عن منتج أو متجر' },
  orders: { en: 'My orders', ar: 'طلباتي' },
  correction: {
    en: 'Showing results for “{{correction}}”',
    ar: 'نعرض نتائج البحث عن «{{correction}}»',
  },
  noMatchesHint: {
    en: 'Try fewer words, or widen the filters.',
    ar: 'جرّب كلمات أقل أو وسّع خيارات التصفية.',
  },
  showEverything: { en: 'Show all products', ar: 'عرض كل المنتجات' },
  noProducts: { en: 'No products yet', ar: 'لا توجد منتجات بعد' },
  noProductsHint: {
    en: 'Have something to sell? Be the first.',
    ar: 'لديك ما تبيعه؟ كن أول تاجر هنا.',
  },
  openShop: { en: 'Open a shop', ar: 'افتح متجرك' },

  filters: { en: 'Sort and filter', ar: 'الترتيب والتصفية' },
  sort: { en: 'Sort by', ar: 'الترتيب حسب' },
  relevance: { en: 'Best match', ar: 'الأنسب' },
  newest: { en: 'Newest', ar: 'الأحدث' },
  price_asc: { en: 'Lowest price', ar: 'الأقل سعراً' },
  price_desc: { en: 'Highest price', ar: 'الأعلى سعراً' },
  rating: { en: 'Top rated', ar: 'الأعلى تقييماً' },
  minPrice: { en: 'Price from', ar: 'السعر من' },
  maxPrice: { en: 'Price up to', ar: 'السعر إلى' },
  governorate: { en: 'The shop’s governorate', ar: 'محافظة المتجر' },
  anyGovernorate: { en: 'All governorates', ar: 'كل المحافظات' },
  inStockOnly: { en: 'In stock only', ar: 'المتوفر فقط' },
  applyFilters: { en: 'Show results', ar: 'عرض النتائج' },
  resetFilters: { en: 'Reset', ar: 'إعادة الضبط' },

  favourites: { en: 'Favourites', ar: 'المفضلة' },
});

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'My products', ar: 'منتجاتي' },
  search: { en: 'Search your products', ar: 'ابحث في منتجاتك' },
  active: { en: 'Listed', ar: 'المعروضة' },
  low_stock: { en: 'Low stock', ar: 'توشك أن تنفد' },
  archived: { en: 'Archive', ar: 'الأرشيف' },
  add: { en: 'Add a product', ar: 'إضافة منتج' },
  stockCount: { en: 'Stock {{stock}}', ar: 'الكمية {{stock}}' },
  removed: { en: 'Removed', ar: 'أُزيل' },
  activeEmpty: { en: 'You have no listed products', ar: 'ليس لديك منتجات معروضة' },
  activeEmptyHint: {
    en: 'Add one, or import many from a sheet.',
    ar: 'أضف منتجاً، أو استورد منتجاتك من ملف إكسل.',
  },
  low_stockEmpty: { en: 'Nothing is running out', ar: 'لا شيء يوشك أن ينفد' },
  low_stockEmptyHint: {
    en: 'A product appears here when few are left.',
    ar: 'يظهر المنتج هنا عندما تقلّ كميته.',
  },
  archivedEmpty: { en: 'The archive is empty', ar: 'الأرشيف فارغ' },
  archivedEmptyHint: {
    en: 'Deleted products wait here until you restore them.',
    ar: 'تبقى المنتجات المحذوفة هنا حتى تعيد عرضها.',
  },

  sheetTitle: { en: 'Import and export', ar: 'الاستيراد والتصدير' },
});

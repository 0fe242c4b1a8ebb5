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

  editTitle: { en: 'Edit product', ar: 'تعديل المنتج' },
  photos: { en: 'Photos', ar: 'الصور' },
  photosHint: {
    en: 'Up to {{maxCount}}. The first one is the cover.',
    ar: 'حتى {{maxCount}} صور، والأولى هي الرئيسية.',
  },
  name: { en: 'Product name', ar: 'اسم المنتج' },
  description: { en: 'Description (optional)', ar: 'الوصف (اختياري)' },
  stock: { en: 'Stock', ar: 'الكمية' },
  previousPrice: { en: 'Earlier price (optional)', ar: 'السعر السابق (اختياري)' },
  previousPriceHint: {
    en: 'Shown crossed out beside the lowest price.',
    ar: 'يظهر مشطوباً بجانب أقل سعر.',
  },
  optionName: { en: 'Option name', ar: 'اسم الخيار' },
  optionPlaceholder: { en: 'Large, red, 1 kg…', ar: 'كبير، أحمر، 1 كجم…' },
  addOption: { en: 'Add a size or colour', ar: 'إضافة مقاس أو لون' },
  removeOption: { en: 'Remove option', ar: 'حذف الخيار' },
  publish: { en: 'Publish product', ar: 'نشر المنتج' },
  delete: { en: 'Delete product', ar: 'حذف المنتج' },
  deleteQuestion: { en: 'Delete this product?', ar: 'حذف هذا المنتج؟' },
  deleteHint: {
    en: 'It moves to your archive. Existing orders are not affected.',
    ar: 'ينتقل إلى أرشيفك، ولا تتأثر الطلبات السابقة.',
  },
  deleted: { en: 'Moved to your archive', ar: 'نُقل إلى الأرشيف' },
  archivedNotice: {
    en: 'This product is archived. Buyers cannot see it.',
    ar: 'هذا المنتج في الأرشيف ولا يراه المشترون.',
  },
  restore: { en: 'Save and list again', ar: 'حفظ وإعادة العرض' },
  removedTitle: { en: 'Our staff removed this product', ar: 'أزال موظفونا هذا المنتج' },

  sheetTitle: { en: 'Import and export', ar: 'الاستيراد والتصدير' },
  exportHint: {
    en: 'To change many prices or quantities, export your products, edit the file and import it. Sales made in between are kept.',
    ar: 'لتعديل أسعار أو كميات كثيرة، صدّر منتجاتك وعدّل الملف ثم استورده. نحتسب ما يُباع في الأثناء.',
  },
  export: { en: 'Export my products', ar: 'تصدير منتجاتي' },
  optionRowsHint: {
    en: 'For sizes or colours, write one row for each under the same product name.',
    ar: 'للمقاسات أو الألوان، اكتب صفاً لكل خيار وكرّر اسم المنتج.',
  },
});

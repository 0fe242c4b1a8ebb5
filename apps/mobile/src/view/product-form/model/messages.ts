import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  add: { en: 'Add a product', ar: 'إضافة منتج' },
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
});

import { defineEndpoint, fileSchema } from '../http';
import { defineSheetImport } from '../sheets';

export const productSheetEndpoints = {
  /** One row a product, or one row an option. An empty optional cell keeps the current value. */
  import: defineSheetImport({
    path: '/shop/product-sheet',
    summary: 'Add and update the caller’s products from a sheet',
    access: 'trader',
    columns: {
      title: {
        label: { en: 'Product name', ar: 'اسم المنتج' },
        aliases: ['Product', 'Name', 'المنتج', 'الاسم', 'الصنف', 'اسم الصنف'],
      },
      option: {
        label: { en: 'Option', ar: 'الخيار' },
        aliases: ['Size', 'Variant', 'المقاس', 'الحجم'],
        optional: true,
      },
      price: { label: { en: 'Price', ar: 'السعر' }, aliases: ['سعر البيع'] },
      stock: { label: { en: 'Stock', ar: 'الكمية' }, aliases: ['Quantity', 'Qty', 'المخزون'] },
      previousPrice: {
        label: { en: 'Earlier price', ar: 'السعر السابق' },
        aliases: ['Old price', 'السعر قبل الخصم'],
        optional: true,
      },
      category: {
        label: { en: 'Category', ar: 'التصنيف' },
        aliases: ['القسم', 'الفئة'],
        optional: true,
      },
      description: { label: { en: 'Description', ar: 'الوصف' }, optional: true },
      orderedCount: {
        label: { en: 'Ordered at export', ar: 'المبيعات عند التصدير' },
        optional: true,
      },
      qamariyaId: { label: { en: 'Qamariya ID', ar: 'معرّف قمرية' }, optional: true },
    },
  }),
  export: defineEndpoint({
    method: 'GET',
    path: '/shop/product-sheet',
    summary: 'Download the caller’s active products as CSV',
    access: 'trader',
    response: fileSchema,
  }),
};

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  sheetTitle: { en: 'Import and export', ar: 'الاستيراد والتصدير' },
  exportHint: {
    en: 'To change many prices or quantities, export your products, edit the file and import it. Anything sold in the meantime is deducted from the stock.',
    ar: 'لتعديل أسعار أو كميات كثيرة، صدّر منتجاتك وعدّل الملف ثم استورده. ما يُباع خلال ذلك يُخصم من الكمية تلقائياً.',
  },
  export: { en: 'Export my products', ar: 'تصدير منتجاتي' },
  optionRowsHint: {
    en: 'For sizes or colours, write one row for each under the same product name.',
    ar: 'للمقاسات أو الألوان، اكتب صفاً لكل خيار وكرّر اسم المنتج.',
  },
});

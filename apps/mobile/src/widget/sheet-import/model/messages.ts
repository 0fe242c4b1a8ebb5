import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  introTitle: { en: 'An Excel or CSV file', ar: 'ملف إكسل أو CSV' },
  introMessage: {
    en: 'Up to {{maxRows}} rows on the first worksheet, with headings in Arabic or English. You review it before anything is saved.',
    ar: 'حتى {{maxRows}} صف في الورقة الأولى، بعناوين عربية أو إنجليزية. تراجعه قبل حفظ أي شيء.',
  },
  requiredColumns: { en: 'Required columns', ar: 'الأعمدة المطلوبة' },
  optionalColumns: { en: 'Optional columns', ar: 'الأعمدة الاختيارية' },
  saveTemplate: { en: 'Save an empty template', ar: 'حفظ نموذج فارغ' },
  chooseFile: { en: 'Choose a file', ar: 'اختر ملفاً' },
  chooseAnother: { en: 'Choose another file', ar: 'اختر ملفاً آخر' },
  nothingToImport: { en: 'Nothing new to import', ar: 'لا جديد للاستيراد' },
  importRows: {
    en: { one: 'Import 1 row', other: 'Import {{count}} rows' },
    ar: {
      zero: 'استيراد',
      one: 'استيراد صف واحد',
      two: 'استيراد صفين',
      few: 'استيراد {{count}} صفوف',
      many: 'استيراد {{count}} صفاً',
      other: 'استيراد {{count}} صف',
    },
  },
  notSavedYet: { en: 'Preview. Nothing is saved yet', ar: 'معاينة. لم يُحفظ شيء بعد' },
  imported: { en: 'Import complete', ar: 'اكتمل الاستيراد' },
  create: { en: 'New', ar: 'جديد' },
  update: { en: 'Changed', ar: 'معدّل' },
  skip: { en: 'Already there', ar: 'موجود سابقاً' },
  invalid: { en: 'With errors', ar: 'به أخطاء' },
  errorsTitle: { en: 'Rows to correct', ar: 'صفوف تحتاج إلى تصحيح' },
  errorsHint: {
    en: 'These rows are left out. Correct them and import the file again: nothing is added twice.',
    ar: 'هذه الصفوف لا تُستورد. صحّحها ثم استورد الملف من جديد، ولن يتكرر شيء.',
  },
  entriesTitle: { en: 'Valid rows', ar: 'الصفوف السليمة' },
  line: { en: 'Row {{line}}', ar: 'الصف {{line}}' },
  truncated: {
    en: 'Showing the first {{shown}} of {{total}}',
    ar: 'يظهر أول {{shown}} من {{total}}',
  },
});

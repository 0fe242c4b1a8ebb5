import { defineRefusal } from '../http';

export const MAX_SHEET_ROWS = 2000;
export const MAX_UNPACKED_SHEET_BYTES = 10_000_000;

export const sheetRefusals = {
  unreadable: defineRefusal('sheet_unreadable', 415, {
    en: 'This file is not a readable sheet. Save it as an Excel workbook (.xlsx) with no password, or as CSV UTF-8',
    ar: 'تعذّرت قراءة الملف. احفظه بصيغة XLSX دون كلمة مرور، أو بصيغة CSV UTF-8',
  }),
  notUtf8: defineRefusal('sheet_not_utf8', 415, {
    en: 'This file is neither XLSX nor UTF-8 text. In Excel choose Save As, then "Excel Workbook (.xlsx)" or "CSV UTF-8"',
    ar: 'صيغة الملف أو ترميزه غير مدعوم. في إكسل اختر «حفظ باسم» ثم XLSX أو CSV UTF-8',
  }),
  unbalancedQuote: defineRefusal('sheet_unbalanced_quote', 422, ({ line }: { line: number }) => ({
    en: `Row ${line} has a quotation mark that is not closed properly`,
    ar: `في الصف ${line} علامة تنصيص لم تُغلق بشكل صحيح`,
  })),
  missingColumns: defineRefusal(
    'sheet_missing_columns',
    422,
    ({ columns }: { columns: string[] }) => ({
      en: `These column headings were not found: ${columns.join(', ')}`,
      ar: `لم نجد عناوين هذه الأعمدة: ${columns.join('، ')}`,
    })
  ),
  duplicateColumn: defineRefusal(
    'sheet_duplicate_column',
    422,
    ({ column }: { column: string }) => ({
      en: `Two columns could both be "${column}". Remove or rename one`,
      ar: `يوجد عمودان بمعنى «${column}». احذف أحدهما أو غيّر عنوانه`,
    })
  ),
  noRows: defineRefusal('sheet_no_rows', 422, {
    en: 'The sheet has no rows under its headings',
    ar: 'لا توجد صفوف تحت عناوين الأعمدة',
  }),
  tooManyRows: defineRefusal('sheet_too_many_rows', 413, {
    en: `The sheet has more than ${MAX_SHEET_ROWS} rows. Split it into smaller files`,
    ar: `في الملف أكثر من ${MAX_SHEET_ROWS} صف. قسّمه إلى ملفات أصغر`,
  }),
  workbookTooLarge: defineRefusal('sheet_workbook_too_large', 413, {
    en: 'The workbook is too large once opened. Copy only the table into a new file',
    ar: 'محتوى الملف أكبر من المسموح. انسخ الجدول وحده إلى ملف جديد',
  }),
};

export { MAX_SHEET_ROWS, MAX_UNPACKED_SHEET_BYTES, sheetRefusals } from './refusals';
export {
  defineSheetImport,
  MAX_SHEET_BYTES,
  type SheetColumn,
  type SheetColumns,
  type SheetEntry,
  type SheetImportContract,
  type SheetReport,
  type SheetRowError,
} from './sheet-import';

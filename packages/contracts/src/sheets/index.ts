export { MAX_SHEET_ROWS, MAX_UNPACKED_SHEET_BYTES, sheetRefusals } from './refusals';
export {
  defineSheetImport,
  type SheetColumn,
  type SheetColumns,
  type SheetEntry,
  type SheetImportContract,
  type SheetReport,
  type SheetRowError,
} from './sheet-import';

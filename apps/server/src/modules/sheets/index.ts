export { buildSheetReport } from './build-report';
export { readSheet, type SheetRow } from './read-sheet';
export { createCsvReply, type CsvRow } from './write-csv';

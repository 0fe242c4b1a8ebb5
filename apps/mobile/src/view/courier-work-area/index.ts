export { WorkAreaPage } from './ui/WorkAreaPage';

export { SheetImportScreen } from './ui/SheetImportScreen';

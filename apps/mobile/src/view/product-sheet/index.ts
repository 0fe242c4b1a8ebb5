export { ProductSheetPage } from './ui/ProductSheetPage';

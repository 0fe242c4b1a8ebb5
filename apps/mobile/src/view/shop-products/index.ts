export { InventoryPage } from './ui/InventoryPage';
export { EditProductPage, NewProductPage } from './ui/ProductFormPages';
export { ProductSheetPage } from './ui/ProductSheetPage';

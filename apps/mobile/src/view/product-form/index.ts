export { EditProductPage, NewProductPage } from './ui/ProductFormPages';

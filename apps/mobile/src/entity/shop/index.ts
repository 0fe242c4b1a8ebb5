export { useMyShop } from './api/useMyShop';

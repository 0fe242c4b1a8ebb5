export { useMyShop } from './api/useMyShop';
export { useShopMessages } from './model/messages';
export { ShopRow } from './ui/ShopRow';

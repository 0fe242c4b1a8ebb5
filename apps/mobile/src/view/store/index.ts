export { FavouritesPage } from './ui/FavouritesPage';
export { ShopPage } from './ui/ShopPage';
export { StorePage } from './ui/StorePage';

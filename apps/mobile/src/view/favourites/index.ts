export { FavouritesPage } from './ui/FavouritesPage';

export { useCategoryOptions } from './api/useCategoryOptions';
export { useFavouriteIds } from './api/useFavourite';
export { useProductMessages } from './model/messages';
export { FavouriteButton } from './ui/FavouriteButton';
export { PreviousPrice } from './ui/PreviousPrice';
export { ProductCard } from './ui/ProductCard';
export { ProductGrid } from './ui/ProductGrid';
export { StockBadge } from './ui/StockBadge';

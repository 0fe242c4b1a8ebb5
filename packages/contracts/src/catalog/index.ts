export {
  type Category,
  categoryEndpoints,
  type CategoryRecord,
  OTHER_CATEGORY,
} from './categories';
export { favouriteEndpoints, MAX_FAVOURITES } from './favourites';
export {
  INVENTORY_FILTERS,
  type InventoryFilter,
  PRODUCT_SORTS,
  productEndpoints,
  type ProductQuery,
  type ProductSort,
} from './product-endpoints';
export { productSheetEndpoints } from './product-sheet';
export {
  LOW_STOCK_THRESHOLD,
  MAX_PRODUCT_OPTIONS,
  MAX_PRODUCT_PHOTOS,
  MAX_STOCK,
  optionInputSchema,
  type OwnProduct,
  type Product,
  type ProductChanges,
  type ProductInput,
  productInputSchema,
  type ProductOption,
  type ProductSummary,
} from './products';
export { catalogRefusals } from './refusals';
export {
  type PublicShop,
  type Shop,
  SHOP_STATUSES,
  SHOP_TRANSITIONS,
  type ShopAction,
  shopEndpoints,
  shopInputSchema,
  shopQueue,
  type ShopSummary,
} from './shops';
export {
  typedCountSchema,
  typedOptionalPriceSchema,
  typedPriceSchema,
  typedStockSchema,
} from './typed-numbers';

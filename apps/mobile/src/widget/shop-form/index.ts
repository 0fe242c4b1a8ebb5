export { useShopForm } from './model/useShopForm';
export { IdentityFields, PickupFields } from './ui/ShopFields';

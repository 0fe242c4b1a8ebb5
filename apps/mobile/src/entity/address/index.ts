export { useAddresses } from './api/useAddresses';
export { useAddressMessages } from './model/messages';
export { useAddressFormatter } from './model/useAddressFormatter';
export { chooseDestination, useDestination } from './model/useDestination';
export { AddressRow } from './ui/AddressRow';
export { AddressSheet } from './ui/AddressSheet';

export { useAddresses } from './api/useAddresses';
export { useAddressMessages } from './model/messages';
export { useAddressFormatter } from './model/useAddressFormatter';
export { AddressRow } from './ui/AddressRow';
export { AddressSheet } from './ui/AddressSheet';

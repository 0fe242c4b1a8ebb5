export { useDeliveryRoutes } from './api/useDeliveryRoutes';
export { useCoverageMessages } from './model/messages';

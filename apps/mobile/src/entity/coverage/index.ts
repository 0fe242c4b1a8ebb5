export { useDeliveryRoutes } from './api/useDeliveryRoutes';
export { useCoverageMessages } from './model/messages';
export { useRouteFormatter } from './model/useRouteFormatter';

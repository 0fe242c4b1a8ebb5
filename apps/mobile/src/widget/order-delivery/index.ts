export { useTracking } from './api/useTracking';
export { DeliveryPrompts } from './ui/DeliveryPrompts';
export { OrderDelivery } from './ui/OrderDelivery';

export { INBOUND_PATH, QUEUE_PATH } from './model/paths';
export { RemittanceDetails } from './ui/RemittanceDetails';

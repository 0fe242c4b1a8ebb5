export { AdminDeliveryExceptionsPage as default } from '~/view/admin-delivery-exceptions';
export { ErrorBoundary } from '~/widget/access';

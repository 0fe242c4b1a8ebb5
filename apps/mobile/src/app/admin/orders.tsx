export { AdminOrdersPage as default } from '~/view/admin-orders';
export { ErrorBoundary } from '~/widget/access';

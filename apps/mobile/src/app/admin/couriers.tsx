export { AdminCouriersPage as default } from '~/view/admin-couriers';
export { ErrorBoundary } from '~/widget/access';

export { AdminCustomersPage as default } from '~/view/admin-customers';
export { ErrorBoundary } from '~/widget/access';

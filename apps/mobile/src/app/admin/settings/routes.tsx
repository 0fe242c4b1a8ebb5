export { AdminRoutesPage as default } from '~/view/admin-routes';
export { ErrorBoundary } from '~/widget/access';

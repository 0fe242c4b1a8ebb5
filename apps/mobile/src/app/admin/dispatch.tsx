export { AdminDispatchPage as default } from '~/view/admin-dispatch';
export { ErrorBoundary } from '~/widget/access';

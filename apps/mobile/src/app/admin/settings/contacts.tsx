export { AdminContactsPage as default } from '~/view/admin-contacts';
export { ErrorBoundary } from '~/widget/access';

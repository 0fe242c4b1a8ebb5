export { AdminContactsPage as default } from '~/view/admin-settings/ui/AdminContactsPage';
export { ErrorBoundary } from '~/widget/access';

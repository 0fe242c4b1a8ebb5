export { AdminDeletionsPage as default } from '~/view/admin-deletions';
export { ErrorBoundary } from '~/widget/access';

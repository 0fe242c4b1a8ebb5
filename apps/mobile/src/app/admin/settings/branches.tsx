export { AdminBranchesPage as default } from '~/view/admin-branches';
export { ErrorBoundary } from '~/widget/access';

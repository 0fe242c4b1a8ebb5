export { AdminCategoriesPage as default } from '~/view/admin-categories';
export { ErrorBoundary } from '~/widget/access';

export { AdminBooksPage as default } from '~/view/admin-books';
export { ErrorBoundary } from '~/widget/access';

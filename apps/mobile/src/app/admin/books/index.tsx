export { AdminBooksPage as default } from '~/view/admin-books/ui/AdminBooksPage';
export { ErrorBoundary } from '~/widget/access';

export { PartnerAccountPage as default } from '~/view/admin-books/ui/PartnerAccountPage';
export { ErrorBoundary } from '~/widget/access';

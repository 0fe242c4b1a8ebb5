export { PartnersPage as default } from '~/view/admin-partners';
export { ErrorBoundary } from '~/widget/access';

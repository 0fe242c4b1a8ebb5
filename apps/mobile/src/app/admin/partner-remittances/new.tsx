export { InboundFormPage as default } from '~/view/admin-remittances';
export { ErrorBoundary } from '~/widget/access';

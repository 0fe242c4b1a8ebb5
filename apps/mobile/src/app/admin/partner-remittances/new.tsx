export { InboundFormPage as default } from '~/view/admin-inbound-form';
export { ErrorBoundary } from '~/widget/access';

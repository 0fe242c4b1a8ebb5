export { InboundFormPage as default } from '~/view/admin-remittances/ui/InboundFormPage';
export { ErrorBoundary } from '~/widget/access';

export { InboundImportPage as default } from '~/view/admin-inbound-import';
export { ErrorBoundary } from '~/widget/access';

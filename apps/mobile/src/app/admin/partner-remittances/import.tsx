export { InboundImportPage as default } from '~/view/admin-remittances/ui/InboundImportPage';
export { ErrorBoundary } from '~/widget/access';

export { InboundListPage as default } from '~/view/admin-remittances/ui/InboundListPage';
export { ErrorBoundary } from '~/widget/access';

export { InboundListPage as default } from '~/view/admin-inbound';
export { ErrorBoundary } from '~/widget/access';

export { OutboundQueuePage as default } from '~/view/admin-outbound';
export { ErrorBoundary } from '~/widget/access';

export { OutboundQueuePage as default } from '~/view/admin-remittances/ui/OutboundQueuePage';
export { ErrorBoundary } from '~/widget/access';

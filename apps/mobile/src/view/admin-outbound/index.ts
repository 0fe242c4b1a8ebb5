export { OutboundQueuePage } from './ui/OutboundQueuePage';

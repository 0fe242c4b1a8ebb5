export { InboundFormPage } from './ui/InboundFormPage';
export { InboundImportPage } from './ui/InboundImportPage';
export { InboundListPage } from './ui/InboundListPage';
export { OutboundQueuePage } from './ui/OutboundQueuePage';

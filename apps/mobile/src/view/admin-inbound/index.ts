export { InboundListPage } from './ui/InboundListPage';

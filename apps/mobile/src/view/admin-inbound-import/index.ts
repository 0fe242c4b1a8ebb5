export { InboundImportPage } from './ui/InboundImportPage';

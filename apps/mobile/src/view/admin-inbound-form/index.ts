export { InboundFormPage } from './ui/InboundFormPage';

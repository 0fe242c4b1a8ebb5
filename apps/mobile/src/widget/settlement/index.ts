export { SettlementSheet } from './ui/SettlementSheet';

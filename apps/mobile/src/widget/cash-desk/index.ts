export { usePayeeIdLabels } from './model/messages';
export { TELLER_RECEIPT_PATH } from './model/paths';
export { printSlip } from './model/printSlip';
export { useTellerReceipt } from './model/useTellerReceipt';
export { OperationList } from './ui/OperationList';
export { RequireBranch } from './ui/RequireBranch';

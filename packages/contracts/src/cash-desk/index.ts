export {
  cashApprovalsQueue,
  cashDeskEndpoints,
  cashEndpoints,
  type Depositor,
  type PayableVoucher,
  payeeIdSchema,
} from './endpoints';
export {
  CASH_OPERATION_NAMES,
  CASH_OPERATION_TYPES,
  CASH_STATUSES,
  CASH_TRANSITIONS,
  type CashAction,
  type CashActor,
  type CashOperation,
  type CashOperationType,
  type CashReceipt,
  type CashStatus,
  type CustomerReceipt,
  PAYEE_ID_TYPES,
  type PayeeIdType,
  type TellerReceipt,
  WITHDRAWAL_CODE_LENGTH,
} from './operation';
export { cashRefusals, MAX_OPEN_WITHDRAWALS } from './refusals';

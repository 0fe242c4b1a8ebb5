export { requestPin } from './model/pinPrompt';
export type { Receipt, ReceiptRow } from './model/receipt';
export { type Payment, usePayment } from './model/usePayment';
export { PaymentRecoverySheet } from './ui/PaymentRecoverySheet';
export { PinSheet } from './ui/PinSheet';

export { requestPin } from './model/pinPrompt';
export { type Payment, usePayment } from './model/usePayment';
export { PaymentRecoverySheet } from './ui/PaymentRecoverySheet';
export { PinSheet } from './ui/PinSheet';

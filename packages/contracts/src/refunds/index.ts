export { refundEndpoints, refundQueue, refundRefusals, refundRequestSchema } from './endpoints';
export {
  calculateRefundAmount,
  isRefundOpen,
  MAX_REFUND_PHOTOS,
  type Refund,
  REFUND_STATUSES,
  REFUND_TRANSITIONS,
  type RefundAction,
  type RefundActor,
  refundSchema,
  type RefundStatus,
} from './refund';

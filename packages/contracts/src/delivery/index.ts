export {
  type Attempt,
  ATTEMPT_REASON_TEXTS,
  ATTEMPT_REASONS,
  type AttemptInput,
  attemptInputSchema,
  requiresReturn,
} from './attempts';
export {
  CASH_MOVEMENT_KINDS,
  type CashMovement,
  courierCashEndpoints,
  type Shortfall,
} from './cash';
export {
  calculateAvailableCashLimit,
  type Courier,
  COURIER_STATUSES,
  type CourierApplication,
  courierApplicationSchema,
  courierEndpoints,
  type CourierProfile,
  courierQueue,
  type CourierStatus,
  type Vehicle,
  VEHICLES,
} from './couriers';
export { BOARD_VIEWS, type BoardView, dispatchEndpoints } from './dispatch';
export {
  EXCEPTION_KINDS,
  type ExceptionDetails,
  exceptionEndpoints,
  type ExceptionKind,
  exceptionQueue,
  REPORTED_ACTIONS,
  type ReportedAction,
  type Resolution,
  RESOLUTIONS,
} from './exceptions';
export {
  type Job,
  jobEndpoints,
  jobSchema,
  MAX_CODE_ATTEMPTS,
  type Trip,
  TRIP_OUTCOMES,
} from './jobs';
export { deliveryRefusals } from './refusals';
export { type Tracking, trackingEndpoints } from './tracking';
export { JOB_TRANSITIONS, type JobAction, type JobStage, listJobActions } from './transitions';

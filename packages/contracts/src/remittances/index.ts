export {
  OWN_NETWORK_COUNTRY,
  type RecentReceiver,
  remittanceEndpoints,
  type Tariff,
} from './endpoints';
export { REMITTANCE_PURPOSE_NAMES, REMITTANCE_PURPOSES, type RemittancePurpose } from './purposes';
export { remittanceRefusals } from './refusals';
export {
  type Remittance,
  type RemittanceProgress,
  remittanceProgressSchema,
  remittanceSchema,
  type Voucher,
} from './remittance';
export {
  isOpenStatus,
  isRefundedStatus,
  LOCAL_TRANSITIONS,
  OUTBOUND_TRANSITIONS,
  REMITTANCE_ACTORS,
  REMITTANCE_CHANNELS,
  REMITTANCE_STATUS_NAMES,
  REMITTANCE_STATUSES,
  type RemittanceAction,
  type RemittanceActor,
  type RemittanceStatus,
  type RemittanceTransition,
} from './states';

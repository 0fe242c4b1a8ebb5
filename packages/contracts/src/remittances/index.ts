export { REMITTANCE_PURPOSE_NAMES, REMITTANCE_PURPOSES, type RemittancePurpose } from './purposes';
export { remittanceRefusals } from './refusals';
export {
  LOCAL_TRANSITIONS,
  OPEN_REMITTANCE_STATUSES,
  OUTBOUND_TRANSITIONS,
  REMITTANCE_ACTORS,
  REMITTANCE_CHANNELS,
  REMITTANCE_STATUSES,
  type RemittanceAction,
  type RemittanceActor,
  type RemittanceStatus,
  type RemittanceTransition,
} from './states';

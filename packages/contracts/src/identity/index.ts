export { CONSENT_KINDS, consentEndpoints, type ConsentRecord, PRIVACY_NOTICE } from './consent';
export {
  type Device,
  deviceEndpoints,
  type DeviceInfo,
  deviceInfoSchema,
  MAX_DEVICE_TEXT_LENGTH,
} from './devices';
export { identityEndpoints, OTP_LENGTH, OTP_RESEND_SECONDS } from './endpoints';
export { buildPinPreimage, PIN_MAX_LENGTH, PIN_MIN_LENGTH, pinDigestSchema } from './pin';
export { identityRefusals } from './refusals';
export { CLOSED_ACCOUNT_NAME, KYC_STATUSES, type KycStatus, type User, userSchema } from './user';

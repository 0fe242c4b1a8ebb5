export {
  type CaseFlag,
  type KycDetails,
  kycQueue,
  type VerificationDraft,
  verificationEndpoints,
  type VerificationStatus,
} from './endpoints';
export {
  type Application,
  applicationSchema,
  DOCUMENT_TYPE_NAMES,
  DOCUMENT_TYPES,
  type ItemValues,
  itemValuesSchema,
  SPOKEN_DIGIT_COUNT,
  VERIFICATION_ITEM_NAMES,
  VERIFICATION_ITEMS,
  type VerificationItem,
} from './items';
export { MINIMUM_AGE, verificationRefusals } from './refusals';

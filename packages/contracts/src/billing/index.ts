export { accountNoSchema, matchAccountNo, suggestProviders } from './account-number';
export {
  type Bundle,
  BUNDLE_KINDS,
  bundleEndpoints,
  bundleInputSchema,
  type BundleKind,
  type ManagedBundle,
} from './bundles';
export {
  type AccountSummary,
  billEndpoints,
  type BillPayment,
  type BundlePurchase,
  PAYMENT_STATUSES,
  type PaymentStatus,
} from './payments';
export { INCONCLUSIVE_REPLIES, pendingBillsQueue } from './pending-bills';
export {
  type Provider,
  PROVIDER_KINDS,
  providerEndpoints,
  type ProviderKind,
  providerSchema,
} from './providers';
export { billingRefusals, MAX_SAVED_NUMBERS } from './refusals';
export { type SavedNumber, savedNumberEndpoints } from './saved-numbers';

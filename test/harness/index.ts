export {
  computePinDigest,
  createAccount,
  findAccount,
  getOperator,
} from '../../dev/server/accounts';
export { createApiClient } from '../../dev/server/api-client';
export { advanceClock, waitForJobs } from '../../dev/server/background-work';
export { DEV_SECRETS } from '../../dev/server/dev-server';
export {
  drawFace,
  signIn,
  startRecovery,
  submitApplication,
  submitRecovery,
} from '../../dev/server/identity';
export { drawIdCard, drawPicture } from '../../dev/server/pictures';
export { getMainBranch } from '../../dev/server/reference-data/branches';
export { drawVideo } from '../../dev/server/videos';
export { getAd, publishAd, reportAd, submitAd } from './ads';
export * from './billing';
export { createWithdrawal, openCounter } from './cash-desk';
export { createProduct, deliverProduct, getStock, writeReview } from './catalog';
export { countOutcomes, runConcurrently } from './concurrency';
export * from './delivery';
export { getBalance, listLedgerErrors } from './ledger';
export * from './orders';
export * from './remittances';
export { readSignInCode, readSms } from './sms';
export { setUpTestServer } from './test-server';
export * from './time';
export { sendTransfer } from './transfers';

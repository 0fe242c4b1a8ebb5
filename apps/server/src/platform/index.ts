export {
  type Biller,
  type BillerAccount,
  type BillerAccountKey,
  billerAccountSchema,
  type BillerOrder,
  type BillerResult,
  billerResultSchema,
} from './biller';
export { type Clock, systemClock } from './clock';
export type { Adapters, Context, SmsSender } from './context';
export {
  createId,
  createKeyring,
  generateCode,
  hashSha256,
  isSameSecret,
  type Keyring,
  type Secrets,
} from './crypto';
export { defineBatchLoader } from './database/batch-loader';
export { defineCachedQuery } from './database/cached-query';
export { closeDatabase, connectDatabase, type Database } from './database/connection';
export { buildDateFilter } from './database/date-filter';
export { getViolatedConstraint } from './database/errors';
export { buildContainsPattern } from './database/like-pattern';
export { migrateDatabase } from './database/migrate';
export { buildPage, buildSinglePage, decodeCursor, encodeCursor } from './database/paging';
export { readSnapshot } from './database/snapshot';
export { prepareStatement, requireRow } from './database/statements';
export { getCreationKey, streamRows } from './database/stream-rows';
export { buildSum } from './database/sum';
export { buildTimeCursorFilter, buildTimePage, timeCursorSchema } from './database/time-paging';
export {
  type Executor,
  runTransaction,
  type Transaction,
  TransactionRestart,
} from './database/transaction';
export type {
  ActivitySource,
  ClosureBlocker,
  DataSubject,
  Feature,
  Holding,
  PersonalDataPolicy,
  Queue,
} from './feature';
export { createHttpApp } from './http/app';
export { REQUEST_ID_HEADER } from './http/reply';
export {
  defineRoute,
  type FileReply,
  type Route,
  type RouteReply,
  type RouteRequest,
  type Session,
} from './http/route';
export { WEB_APP_PATH } from './http/web-app';
export { abandonedJobSweep, defineJob, enqueueJob, startJobWorker } from './jobs';
export { createLogger, type Logger } from './logger';
export {
  consumeRateLimit,
  findRateLimitRefusal,
  type RateLimit,
  rateLimitSweep,
  recordFailedAttempt,
} from './rate-limit';
export { waitForShutdownStep } from './shutdown';
export { processDueRows, startSweeps, type Sweep } from './sweeps';

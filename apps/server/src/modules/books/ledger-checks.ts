import { booksEndpoints } from '@qamariya/contracts/books';
import { getAdenDate, HOUR_MS, MINUTE_MS } from '@qamariya/contracts/time';
import { and, arrayContains, desc, isNull, lt } from 'drizzle-orm';

import { recordAudit } from '#modules/audit';
import { sendNotice } from '#modules/notices';
import {
  buildPage,
  consumeRateLimit,
  type Context,
  createId,
  type Database,
  defineJob,
  defineRoute,
  enqueueJob,
  type Feature,
  type RateLimit,
  runTransaction,
  type Transaction,
} from '#platform';
import { ledgerChecks } from '#schema/books';
import { users } from '#schema/identity';

import { verifyLedger } from './verify-ledger';

const MAX_STORED_DIFFERENCES = 50;
const REQUEST_LIMIT: RateLimit = { name: 'ledger-check', maxAttempts: 10, windowMs: HOUR_MS };

function selectChecks(
  db: Database,
  limit: number,
  beforeId?: string
): Promise<(typeof ledgerChecks.$inferSelect)[]> {
  return db
    .select()
    .from(ledgerChecks)
    .where(beforeId ? lt(ledgerChecks.id, beforeId) : undefined)
    .orderBy(desc(ledgerChecks.id))
    .limit(limit);
}

async function alertOperators(tx: Transaction): Promise<void> {
  const operators = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(arrayContains(users.roles, ['operator']), isNull(users.closedAt)));
  for (const operator of operators) {
    sendNotice(tx, {
      userId: operator.id,
      kind: 'security',
      text: {
        en: 'The ledger check found a difference',
        ar: 'وجد فحص الدفاتر فرقاً يحتاج إلى مراجعة',
      },
      path: '/admin/books?report=checks',
    });
  }
}

async function runCheck(context: Context, features: readonly Feature[]): Promise<void> {
  const report = await verifyLedger(context.db, features);
  const differenceCount = report.differences.length;
  const differences = report.differences.slice(0, MAX_STORED_DIFFERENCES);
  if (differenceCount > 0)
    context.logger.error({ differenceCount, differences }, 'Ledger check found differences');

  await runTransaction(context, async (tx) => {
    const check = { ...report, id: createId(), differenceCount, differences, createdAt: tx.now };
    tx.deferInsert(ledgerChecks, [check]);
    if (differenceCount > 0) await alertOperators(tx);
  });
}

/** Servers that start it at the same time each store a result, which is harmless. */
async function runDailyCheck(context: Context, features: readonly Feature[]): Promise<void> {
  const [latest] = await selectChecks(context.db, 1);
  const hasRunToday = latest && getAdenDate(latest.createdAt) === getAdenDate(context.clock.now());
  if (!hasRunToday) await runCheck(context, features);
}

/** Checks the ledger against the holdings of `features`, once a day and on request. */
export function createLedgerChecks(
  features: readonly Feature[]
): Required<Pick<Feature, 'routes' | 'jobs' | 'sweeps'>> {
  const checkJob = defineJob<object>({
    name: 'check-ledger',
    maxAttempts: 3,
    run: (context) => runCheck(context, features),
  });

  return {
    jobs: [checkJob],
    sweeps: [
      {
        name: 'check-ledger-daily',
        intervalMs: 10 * MINUTE_MS,
        run: (context) => runDailyCheck(context, features),
      },
    ],
    routes: [
      defineRoute(booksEndpoints.listChecks, async ({ context, query }) => {
        const checks = await selectChecks(context.db, query.limit + 1, query.cursor);
        return buildPage(checks, query.limit, (check) => check.id);
      }),
      defineRoute(booksEndpoints.requestCheck, async ({ context, session }) => {
        await consumeRateLimit(context, REQUEST_LIMIT, 'all-operators');
        await runTransaction(context, (tx) => {
          enqueueJob(tx, checkJob, {});
          recordAudit(tx, {
            operatorId: session.userId,
            action: 'books.check',
            summary: { en: 'Started a ledger check', ar: 'بدء فحص الدفاتر' },
          });
        });
        return {};
      }),
    ],
  };
}

import { features } from '@qamariya/server';
import { formatLedgerReport, verifyLedger } from '@qamariya/server/modules/books';
import { connectDatabase, createLogger } from '@qamariya/server/platform';

import { getDatabaseUrl } from './server/database';

const db = connectDatabase(getDatabaseUrl(), createLogger('warn'));
try {
  const report = await verifyLedger(db, features);
  console.log(formatLedgerReport(report));
  process.exitCode = report.differences.length === 0 ? 0 : 1;
} finally {
  await db.$client.end();
}

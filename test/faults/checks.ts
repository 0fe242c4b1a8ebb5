import { advanceClock } from '../../dev/server/background-work';
import { listLedgerErrors } from '../harness/ledger';
import { HOUR_SECONDS } from '../harness/time';

const MAX_SETTLING_ROUNDS = 10;
const POLL_AGE_SECONDS = 7 * HOUR_SECONDS;

/** The rows that only a call with an idempotency key creates, by table. */
const KEYED_ROW_FILTERS = {
  transfers: 'true',
  remittances: 'true',
  bill_payments: 'true',
  exchanges: 'true',
  // The opening deposits, made before the run, are larger.
  cash_operations: `type in ('deposit', 'withdrawal') and amount < 1000000`,
  orders: 'true',
  refunds: `status = 'refunded'`,
  courier_cash_movements: `kind::text like '%hand_in%'`,
  ads: 'true',
};

async function selectRows({ context }, query) {
  return (await context.db.$client.query(query)).rows;
}

function listPendingRows(devServer) {
  return selectRows(
    devServer,
    `select id from bill_payments where status = 'pending' union all
     select id from remittances where sender_id is not null and channel = 'partner' and status in ('created', 'sent', 'available')`
  );
}

/** Lets the re-checks and polls run against a biller and a partner that answer again. */
export async function settlePendingRows(devServer) {
  // A killed server's jobs would be released only after 15 minutes of real time.
  await selectRows(
    devServer,
    'select graphile_worker.force_unlock_workers(array(select distinct locked_by from graphile_worker.jobs))'
  );
  for (
    let round = 0;
    round < MAX_SETTLING_ROUNDS && (await listPendingRows(devServer)).length > 0;
    round += 1
  ) {
    for (const id of devServer.partner.remittances.keys()) devServer.partner.setStatus(id, 'paid');
    await advanceClock(devServer, POLL_AGE_SECONDS);
  }
}

async function compareTable(devServer, table, statusesById = new Map()) {
  const rows = await selectRows(
    devServer,
    `select id, to_jsonb(record) ->> 'status' as status from ${table} record where ${KEYED_ROW_FILTERS[table]}`
  );
  const storedStatuses = new Map(rows.map(({ id, status }) => [id, status]));
  return [
    ...(statusesById.size === 0 ? [`No movement was acknowledged in ${table}`] : []),
    ...rows
      .filter(({ id }) => !statusesById.has(id))
      .map(({ id }) => `Doubled: ${table} ${id} was never acknowledged`),
    ...[...statusesById]
      .filter(
        ([id, status]) => !storedStatuses.has(id) || (status && storedStatuses.get(id) !== status)
      )
      .map(([id, status]) => `Missing: ${table} ${id} was acknowledged as ${status ?? 'created'}`),
  ];
}

async function compareBiller(devServer) {
  const payments = await selectRows(devServer, 'select id, status from bill_payments');
  return payments
    .filter(({ id, status }) => devServer.biller.resultsByOrderId.get(id)?.status !== status)
    .map(({ id }) => `The biller disagrees about ${id}`);
}

export async function listViolations(devServer, acknowledgedByTable) {
  const repeatedEntries = await selectRows(
    devServer,
    'select ref_id from ledger_entries group by ref_id, kind, account, owner_id, currency, amount having count(distinct posting_id) > 1'
  );
  const tableViolations = await Promise.all(
    Object.keys(KEYED_ROW_FILTERS).map((table) =>
      compareTable(devServer, table, acknowledgedByTable[table])
    )
  );
  return [
    ...tableViolations.flat(),
    ...repeatedEntries.map((row) => `Doubled: a posting of ${row.ref_id}`),
    ...(await listPendingRows(devServer)).map(({ id }) => `Still pending: ${id}`),
    ...(await compareBiller(devServer)),
    ...(await listLedgerErrors(devServer)),
  ];
}

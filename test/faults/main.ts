import { parseArgs } from 'node:util';

import { HOUR_MS } from '@qamariya/contracts/time';
import { createLogger } from '@qamariya/server/platform';

import { waitUntil } from '../../dev/production/processes';
import { SeededRandom } from '../../dev/production/random';
import { createAccount, getOperator } from '../../dev/server/accounts';
import { startTemporaryServer } from '../../dev/server/temporary-server';
import { openCounter } from '../harness/cash-desk';
import { createProduct } from '../harness/catalog';
import { runConcurrently } from '../harness/concurrency';
import { listViolations, settlePendingRows } from './checks';
import { startCluster } from './cluster';
import { planFaults } from './faults';
import { FLOWS } from './flows';
import { connectAccount, isRefusal } from './retrying-client';

const CLIENT_COUNT = 24;
const CUSTOMER_COUNT = 40;

const { values: options } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    movements: { type: 'string', default: '3000' },
    faults: { type: 'string', default: '8' },
    'restart-command': { type: 'string' },
    'without-idempotency': { type: 'boolean', default: false },
  },
});
const targetMovementCount = Number(options.movements);
const restartCommand = options['restart-command'];
const random = new SeededRandom(Number(options.seed));
const deadline = Date.now() + HOUR_MS;

const acknowledgedByTable = {};
const refusalCounts = {};
let movementCount = 0;
let areFaultsPending = true;

function recordAcknowledgement(table, reply, status) {
  (acknowledgedByTable[table] ??= new Map()).set(reply.id, status);
  movementCount += 1;
  return reply;
}

async function createParticipants(devServer, cluster) {
  const connectParticipant = (account) =>
    connectAccount(cluster.url, account, { reusesKeys: !options['without-idempotency'] });
  const createFundedAccount = (roles) =>
    createAccount(devServer, { roles, balances: { YER: 1_000_000_000 } });
  const trader = await createFundedAccount(['trader']);
  return {
    customers: (
      await Promise.all(runConcurrently(CUSTOMER_COUNT, () => createFundedAccount([])))
    ).map(connectParticipant),
    trader: connectParticipant(trader),
    courier: connectParticipant(await createFundedAccount(['courier'])),
    advertiser: connectParticipant(await createFundedAccount(['advertiser'])),
    counter: await openCounter(devServer, connectParticipant(await getOperator(devServer))),
    product: await createProduct(trader, { price: 1500, stock: 100_000 }),
  };
}

async function runClient(shared) {
  while ((movementCount < targetMovementCount || areFaultsPending) && Date.now() < deadline) {
    const payer = random.pickItem(shared.customers);
    const payee = random.pickItem(shared.customers.filter((customer) => customer !== payer));
    await random
      .pickItem(FLOWS)({ ...shared, payer, payee, amount: random.nextInt(500, 5000) })
      .catch((error) => {
        if (!isRefusal(error)) throw error;
        refusalCounts[error.code] = (refusalCounts[error.code] ?? 0) + 1;
      });
  }
}

async function injectFaults(shared) {
  const faults = planFaults(Number(options.faults), restartCommand);
  for (const [index, injectFault] of faults.entries()) {
    await waitUntil(
      'movements',
      () => movementCount >= (targetMovementCount * (index + 1)) / (faults.length + 1)
    );
    console.log(`Fault ${index + 1} after ${movementCount} movements: ${injectFault.name}`);
    await injectFault(shared);
  }
  areFaultsPending = false;
}

const devServer = await startTemporaryServer({ logger: createLogger('silent') });
const cluster = await startCluster(devServer, random);
devServer.partner.serverUrl = cluster.url;
try {
  const shared = {
    devServer,
    cluster,
    random,
    restartCommand,
    recordAcknowledgement,
    ...(await createParticipants(devServer, cluster)),
  };
  await Promise.all([
    injectFaults(shared),
    ...runConcurrently(CLIENT_COUNT, () => runClient(shared)),
  ]);
} finally {
  await cluster.stop();
}

await settlePendingRows(devServer);
const violations = [
  ...cluster.crashReports,
  ...(await listViolations(devServer, acknowledgedByTable)),
];
await devServer.stop();

console.log([...violations.slice(0, 20), `Refusals: ${JSON.stringify(refusalCounts)}`].join('\n'));
console.log(
  `Movements: ${movementCount}. Faults: ${options.faults}. Violations: ${violations.length}.`
);
process.exitCode = violations.length === 0 ? 0 : 1;

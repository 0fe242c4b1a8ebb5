import { exec } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

const OUTAGE_DURATION_MS = 1500;

function killServer({ cluster, random }) {
  return cluster.replaceServer(random.nextInt(0, 1));
}

function terminateDatabaseConnections({ devServer }) {
  return devServer.context.db.$client.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()'
  );
}

async function disruptBiller({ devServer: { biller } }) {
  for (const outcome of ['timeout', 'pending', 'failed']) {
    biller.outcome = outcome;
    await setTimeout(OUTAGE_DURATION_MS / 2);
  }
  biller.outcome = 'success';
}

async function disruptPartner({ devServer: { partner } }) {
  for (const mode of ['down', 'garbled']) {
    partner.mode = mode;
    await setTimeout(OUTAGE_DURATION_MS);
  }
  partner.mode = 'up';
}

function restartDatabase({ restartCommand }) {
  return promisify(exec)(restartCommand);
}

/** Cycles through the kinds of fault. With a restart command, the middle fault restarts PostgreSQL. */
export function planFaults(faultCount, restartCommand) {
  const kinds = [killServer, terminateDatabaseConnections, disruptBiller, disruptPartner];
  return Array.from({ length: faultCount }, (_, index) =>
    restartCommand && index === Math.floor(faultCount / 2)
      ? restartDatabase
      : kinds[index % kinds.length]
  );
}

import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { Context } from './context';
import { runTransaction, type Transaction } from './database/transaction';

/** Time-based work. Every server runs every sweep, so `run` must be safe to run concurrently. */
export interface Sweep {
  name: string;
  intervalMs: number;
  run(context: Context): Promise<unknown>;
}

/**
 * Processes due rows, one transaction each, until none is left. `lockNextRow` selects at most one
 * row `FOR UPDATE SKIP LOCKED`, and `processRow` must leave that row no longer due.
 */
export async function processDueRows<Row>(
  context: Context,
  lockNextRow: (tx: Transaction) => Promise<Row[]>,
  processRow: (tx: Transaction, row: Row) => Promise<unknown> | void
): Promise<void> {
  let hasProcessedRow = true;
  while (hasProcessedRow) {
    hasProcessedRow = await runTransaction(context, async (tx) => {
      const [row] = await lockNextRow(tx);
      if (row === undefined) return false;
      await processRow(tx, row);
      return true;
    });
  }
}

async function repeatSweep(context: Context, sweep: Sweep, signal: AbortSignal): Promise<void> {
  while (await setTimeout(sweep.intervalMs, true, { signal }).catch(() => false)) {
    try {
      await sweep.run(context);
    } catch (error) {
      context.logger.error({ err: error, sweep: sweep.name }, 'Sweep failed');
    }
  }
}

export function startSweeps(context: Context, sweeps: readonly Sweep[]): { stop(): Promise<void> } {
  const controller = new AbortController();
  setMaxListeners(sweeps.length, controller.signal);
  const loops = sweeps.map((sweep) => repeatSweep(context, sweep, controller.signal));
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}

import type { Database } from './connection';
import type { Executor } from './transaction';

const TIME_TO_LIVE_MS = 1000;

interface CachedQuery<Value> {
  get(executor: Executor): Promise<Value>;
  /** Call after committing a change. Other servers see it within `TIME_TO_LIVE_MS`. */
  invalidate(db: Database): void;
}

interface CacheSlot<Value> {
  entry?: { value: Value; expiresAt: number };
}

/** Caches small reference data, such as settings and rates, for one second in each process. */
export function defineCachedQuery<Value>(
  load: (executor: Executor) => Promise<Value>
): CachedQuery<Value> {
  const slotsByDatabase = new WeakMap<Database, CacheSlot<Value>>();

  return {
    async get(executor) {
      const db = 'context' in executor ? executor.context.db : executor;
      const slot = slotsByDatabase.get(db) ?? {};
      if (slot.entry && slot.entry.expiresAt > performance.now()) return slot.entry.value;

      // `invalidate` discards the slot, so a load that it overtakes is not cached.
      slotsByDatabase.set(db, slot);
      const value = await load(executor);
      slot.entry = { value, expiresAt: performance.now() + TIME_TO_LIVE_MS };
      return value;
    },
    invalidate(db) {
      slotsByDatabase.delete(db);
    },
  };
}

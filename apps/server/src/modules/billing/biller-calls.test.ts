import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { billerResultSchema, createLogger } from '#platform';

import { BILLER_TIMEOUT_MS, callBiller } from './biller-calls';

const context = { logger: createLogger('silent') };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('times out a call that never settles', async () => {
  const reply = callBiller(context, billerResultSchema, () => new Promise(() => {}));
  await vi.advanceTimersByTimeAsync(BILLER_TIMEOUT_MS);
  expect(await reply).toBeUndefined();
});

it("aborts the adapter's signal at the timeout", async () => {
  const call = vi.fn(() => new Promise(() => {}));
  void callBiller(context, billerResultSchema, call);
  await vi.advanceTimersByTimeAsync(BILLER_TIMEOUT_MS);
  expect(call.mock.calls[0][0].aborted).toBe(true);
});

it('treats a reply outside the schema as no reply', async () => {
  expect(await callBiller(context, billerResultSchema, async () => '<html>')).toBeUndefined();
});

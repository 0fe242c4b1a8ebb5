import { DAY_MS } from '@qamariya/contracts/time';
import { expect, it, vi } from 'vitest';

import { DAY_SECONDS, setUpTestServer } from '#test';

import { restoreClock } from './clock-advances';
import { ensureDatabase } from './database';
import { runOnce } from './run-once';
import { MovableClock } from './stand-ins/movable-clock';

const server = setUpTestServer();

it('names the fix in one line when PostgreSQL refuses the role', async () => {
  const url = new URL(server.options.databaseUrl);
  url.username = 'qamariya_missing_role';
  await expect(ensureDatabase(url.href)).rejects.toThrow(/^Cannot use PostgreSQL.*CREATE ROLE.*$/);
});

it('loads a data set only once', async () => {
  const load = vi.fn();
  await runOnce(server, 'complete', load);
  await runOnce(server, 'complete', load);
  expect(load).toHaveBeenCalledOnce();
});

it('names the fix after an interrupted load', async () => {
  const load = () => Promise.reject(new Error('Killed'));
  await expect(runOnce(server, 'partial', load)).rejects.toThrow('Killed');
  await expect(runOnce(server, 'partial', load)).rejects.toThrow('dropdb qamariya_test_');
});

it('restores a clock that the console has advanced', async () => {
  const expectedTime = Date.now() + DAY_MS;
  await fetch(`${server.url}/dev/clock`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ advanceSeconds: DAY_SECONDS }),
  });
  const clock = new MovableClock();
  await restoreClock({ ...server, clock });
  expect(clock.now().getTime()).toBeGreaterThanOrEqual(expectedTime);
});

import { expect, it, vi } from 'vitest';

import { closeDatabase, connectDatabase } from '#platform';
import { setUpTestServer } from '#test';

const server = setUpTestServer();

function connectWithLogger() {
  const logger = { warn: vi.fn(), error: vi.fn() };
  return { db: connectDatabase(server.options.databaseUrl, logger), logger };
}

it('lets a running query finish before it closes the pool', async () => {
  const { db, logger } = connectWithLogger();
  const query = db.$client.query('select pg_sleep(0.1)');
  await closeDatabase(db, { logger });

  expect(await query).toMatchObject({ rowCount: 1 });
  expect(logger.error).not.toHaveBeenCalled();
});

it('destroys a connection that is still in use after the timeout', async () => {
  const { db, logger } = connectWithLogger();
  const unreleasedClient = await db.$client.connect();
  await closeDatabase(db, { logger, timeoutMs: 50 });

  await expect(unreleasedClient.query('select 1')).rejects.toThrow();
  expect(logger.error).toHaveBeenCalledWith(
    { step: 'database pool', timeoutMs: 50 },
    'Shutdown step timed out'
  );
});

import { afterAll, beforeAll, expect } from 'vitest';

import { startTemporaryServer } from '../../dev/server/temporary-server';
import { listLedgerErrors } from './ledger';

/** Gives a test file its own server and database, and checks the ledger after its last test. */
export function setUpTestServer(options = {}) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTemporaryServer(options));
  });
  afterAll(async () => {
    try {
      expect(await listLedgerErrors(server)).toEqual([]);
    } finally {
      await server.stop();
    }
  });
  return server;
}

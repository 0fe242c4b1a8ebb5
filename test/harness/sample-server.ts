import { identityEndpoints } from '@qamariya/contracts/identity';

import { findAccount } from '../../dev/server/accounts';
import { loadSampleData } from '../../dev/server/sample-data';
import { listSampleRoutes } from '../../dev/server/sample-routes';
import { startTemporaryServer } from '../../dev/server/temporary-server';
import { TEST_ACCOUNTS, TEST_PIN } from '../../dev/server/test-accounts';

// The component tests fork this script. It serves sample data until they disconnect.
const server = await startTemporaryServer();
await loadSampleData(server);

const sessions = {};
for (const [name, { phone }] of Object.entries(TEST_ACCOUNTS)) {
  const { token, call } = await findAccount(server, phone);
  sessions[name] = { token, user: await call(identityEndpoints.getProfile) };
}

process.send({ url: server.url, pin: TEST_PIN, sessions, routes: await listSampleRoutes(server) });
process.once('disconnect', () => server.stop());

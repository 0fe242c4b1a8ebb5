import { activityEndpoints } from '@qamariya/contracts/activity';
import { identityEndpoints } from '@qamariya/contracts/identity';

import { findAccount } from '../../dev/server/accounts';
import { loadSampleData } from '../../dev/server/sample-data';
import { startTemporaryServer } from '../../dev/server/temporary-server';
import { TEST_ACCOUNTS, TEST_PIN } from '../../dev/server/test-accounts';

// The component tests fork this script. It serves sample data until they disconnect.
const server = await startTemporaryServer();
await loadSampleData(server);

const people = {};
const sessions = {};
for (const [name, { phone }] of Object.entries(TEST_ACCOUNTS)) {
  people[name] = await findAccount(server, phone);
  sessions[name] = {
    token: people[name].token,
    user: await people[name].call(identityEndpoints.getProfile),
  };
}

async function findRecordId(type, account = people.regular) {
  const { items } = await account.call(activityEndpoints.list, { query: { type } });
  return items[0]?.refId;
}

const urlsByRoute = { '/transfers/[id]': `/transfers/${await findRecordId('transfer')}` };

process.send({ url: server.url, pin: TEST_PIN, sessions, urlsByRoute });
process.once('disconnect', () => server.stop());

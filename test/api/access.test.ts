import { ROLES } from '@qamariya/contracts/http';
import { systemEndpoints } from '@qamariya/contracts/system';
import { beforeAll, describe, expect, it } from 'vitest';

import { createAccount, drawIdCard, setUpTestServer } from '#test';

import { loadSampleData } from '../../dev/server/sample-data';
import { buildSampleRequest, endpoints, getStatus } from './sample-input';

/** Their `:id` is public, such as a product, so every subscriber may use any id. */
const SHARED_RECORD_PATHS = ['/favourites/:id'];

const server = setUpTestServer();
const roleEndpoints = endpoints.filter(({ access }) => ROLES.includes(access));
const accountsByRole = {};
let recordIds;

/** Lists the oldest and newest uuid keys of every table. */
async function listRecordIds() {
  const pool = server.context.db.$client;
  const tables = await pool.query(
    `select table_name from information_schema.columns where table_schema = 'public' and column_name = 'id' and data_type = 'uuid'`
  );
  const selects = tables.rows.flatMap(({ table_name: table }) =>
    ['asc', 'desc'].map((order) => `(select id from "${table}" order by id ${order} limit 1)`)
  );
  return (await pool.query(selects.join(' union '))).rows.map((row) => row.id);
}

beforeAll(async () => {
  await loadSampleData(server);
  recordIds = await listRecordIds();
  for (const role of ROLES)
    accountsByRole[role] = await createAccount(server, {
      roles: [role],
      balances: { YER: 900_000 },
    });
});

describe('signed out', () => {
  it.each(roleEndpoints)('$method $path is refused', async (endpoint) => {
    expect(await getStatus(server.call(endpoint, buildSampleRequest(endpoint)))).toBe(401);
  });

  it.each(endpoints.filter(({ access }) => access === 'partner'))(
    '$method $path is refused without a signature',
    async (endpoint) => {
      const request = { ...buildSampleRequest(endpoint), params: { id: server.partner.id } };
      expect(await getStatus(server.call(endpoint, request))).toBe(401);
    }
  );
});

describe('in each wrong role', () => {
  it.each(roleEndpoints.filter(({ access }) => access !== 'subscriber'))(
    '$method $path is refused',
    async (endpoint) => {
      const wrongRoles = ROLES.filter((role) => role !== endpoint.access);
      const statuses = await Promise.all(
        wrongRoles.map((role) =>
          getStatus(accountsByRole[role].call(endpoint, buildSampleRequest(endpoint)))
        )
      );
      expect(statuses).toEqual(wrongRoles.map(() => 403));
    }
  );
});

describe('as another owner', () => {
  const ownedEndpoints = roleEndpoints.filter(
    ({ access, path }) =>
      access !== 'operator' && /:\w*id\b/i.test(path) && !SHARED_RECORD_PATHS.includes(path)
  );

  it.each(ownedEndpoints)('$method $path is refused for every record', async (endpoint) => {
    const { call } = accountsByRole[endpoint.access];
    const request = {
      ...buildSampleRequest(endpoint),
      file: endpoint.upload && (await drawIdCard('1')),
    };
    const [idName] = Object.keys(request.params);
    const statuses = await Promise.all(
      recordIds.map((id) =>
        getStatus(call(endpoint, { ...request, params: { ...request.params, [idName]: id } }))
      )
    );
    expect(statuses.filter((status) => status !== 403 && status !== 404)).toEqual([]);
  });
});

it('describes every endpoint in /openapi.json', async () => {
  const { paths } = await server.call(systemEndpoints.getOpenApiDocument);
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(endpoints.length);
});

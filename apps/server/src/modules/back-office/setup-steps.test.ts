import { settingsEndpoints } from '@qamariya/contracts/settings';
import { DAY_MS } from '@qamariya/contracts/time';
import { describe, expect, it } from 'vitest';

import { branches } from '#schema/branches';
import { getOperator, setUpTestServer } from '#test';

const server = setUpTestServer();

async function listOpenSteps() {
  const operator = await getOperator(server);
  return (await operator.call(settingsEndpoints.getSetup)).openSteps;
}

describe('the setup steps', () => {
  it('ask for a second operator until there is one', async () => {
    expect(await listOpenSteps()).toEqual(['operators']);
    await getOperator(server, 'secondOperator');
    expect(await listOpenSteps()).toEqual([]);
  });

  it('ask for a branch when none is active', async () => {
    await server.context.db.update(branches).set({ active: false });
    expect(await listOpenSteps()).toContain('branches');
  });

  it('ask for rates again once they are stale', async () => {
    server.clock.advance(2 * DAY_MS);
    expect(await listOpenSteps()).toContain('rates');
  });
});

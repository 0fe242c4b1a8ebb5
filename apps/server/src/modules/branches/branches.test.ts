import { randomUUID } from 'node:crypto';

import { branchEndpoints } from '@qamariya/contracts/branches';
import { beforeAll, describe, expect, it } from 'vitest';

import { getOperator, setUpTestServer } from '#test';

import { getActiveBranch } from './branches';

const server = setUpTestServer();
const body = {
  name: { en: 'Ibb branch', ar: 'فرع إب' },
  governorate: 'YE-IB',
  address: { en: 'Al Udayn Street', ar: 'شارع العدين' },
  hours: { en: '8:00 to 20:00', ar: 'من 8:00 إلى 20:00' },
};
let operator;

beforeAll(async () => {
  operator = await getOperator(server);
});

async function createClosedBranch() {
  const name = { ...body.name, en: randomUUID() };
  const { id } = await operator.call(branchEndpoints.create, { body: { ...body, name } });
  return operator.call(branchEndpoints.update, {
    params: { id },
    body: { ...body, name, active: false },
  });
}

it('shows a new branch to visitors', async () => {
  const branch = await operator.call(branchEndpoints.create, { body });
  expect((await server.call(branchEndpoints.list)).items).toContainEqual(branch);
});

it('refuses a second branch with the same name and governorate', async () => {
  const request = { body: { ...body, governorate: 'YE-AD' } };
  await operator.call(branchEndpoints.create, request);
  await expect(operator.call(branchEndpoints.create, request)).rejects.toMatchObject({
    code: 'branch_exists',
  });
});

describe('a closed branch', () => {
  it('is hidden from visitors', async () => {
    const branch = await createClosedBranch();
    expect((await server.call(branchEndpoints.list)).items).not.toContainEqual(branch);
  });

  it('is still listed for operators', async () => {
    const branch = await createClosedBranch();
    expect((await operator.call(branchEndpoints.listAll)).items).toContainEqual(branch);
  });

  it('moves no cash', async () => {
    const { id } = await createClosedBranch();
    await expect(getActiveBranch(server.context.db, id)).rejects.toMatchObject({
      code: 'branch_unavailable',
    });
  });
});

import { readdir } from 'node:fs/promises';

import { deletionEndpoints, deletionQueue, privacyEndpoints } from '@qamariya/contracts/privacy';
import { features } from '@qamariya/server';
import { getTableName } from 'drizzle-orm';
import { unzipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  advanceClock,
  callWithId,
  createAccount,
  getOperator,
  REFUND_WINDOW_SECONDS,
  setUpTestServer,
} from '#test';

import { dumpDatabase, findRows, listUserTables } from './database-dump';
import { NOTE, PERSON } from './person';
import { changePhone, createUnfinishedRecords, registerPerson } from './use-account';
import { deliverAsCourier, runAndViewAds, sellAsTrader, shopAsBuyer } from './use-market';
import {
  depositAndExchange,
  exchangeRemittances,
  exchangeTransfers,
  payPhoneBills,
  withdrawAllBalances,
} from './use-money';

const PERSONAL_VALUES = [
  ...PERSON.fullName.split(' '),
  PERSON.dob,
  PERSON.phone.slice(4),
  PERSON.newPhone.slice(4),
  PERSON.documentNumber,
  PERSON.address.district,
  PERSON.address.landmark,
  PERSON.device.installationId,
  PERSON.device.model,
];

const server = setUpTestServer();
const policies = features.flatMap((feature) => feature.personalData ?? []);
let person;
let exportedPaths;
let dumpBefore;
let dumpAfter;

async function exerciseEveryFeature(operator) {
  const actors = {
    server,
    operator,
    person: await registerPerson({ server, operator }),
    relative: await createAccount(server, {
      roles: ['trader', 'advertiser'],
      balances: { YER: 900_000 },
    }),
    courier: await createAccount(server, { roles: ['courier'] }),
  };
  const phoneFeatures = [exchangeTransfers, exchangeRemittances, payPhoneBills];

  for (const exerciseFeature of [depositAndExchange, ...phoneFeatures])
    await exerciseFeature(actors);
  actors.person = await changePhone(actors);
  for (const exerciseFeature of [...phoneFeatures, shopAsBuyer, sellAsTrader, deliverAsCourier])
    await exerciseFeature(actors);
  await advanceClock(server, REFUND_WINDOW_SECONDS);
  for (const exerciseFeature of [runAndViewAds, createUnfinishedRecords, withdrawAllBalances])
    await exerciseFeature(actors);
  return actors.person;
}

beforeAll(async () => {
  const operator = await getOperator(server);
  person = await exerciseEveryFeature(operator);
  const body = { pinDigest: person.pinDigest };
  exportedPaths = Object.keys(
    unzipSync(new Uint8Array(await person.call(privacyEndpoints.exportData, { body })))
  );
  dumpBefore = await dumpDatabase(server);

  expect((await person.call(deletionEndpoints.getStatus)).blockers).toEqual([]);
  await callWithId(
    operator,
    deletionQueue.approve,
    await person.call(deletionEndpoints.create, { body }),
    { reason: NOTE }
  );
  await advanceClock(server, 60);
  dumpAfter = await dumpDatabase(server);
});

describe('every table that refers to users', () => {
  const listUsedTables = () => findRows(dumpBefore, person.id).map((row) => row.tableName);

  it('belongs to a personal data policy', async () => {
    const declaredTables = policies.flatMap((policy) => policy.tables.map(getTableName));
    const userTables = [...(await listUserTables(server)), ...listUsedTables()];
    expect(userTables.filter((name) => !declaredTables.includes(name))).toEqual([]);
  });

  it('has a row of the person that this file erases', async () => {
    const usedTables = listUsedTables();
    expect((await listUserTables(server)).filter((name) => !usedTables.includes(name))).toEqual([]);
  });
});

describe('a person who has used every feature', () => {
  it('gets the records of every policy in the export', () => {
    expect(exportedPaths.filter((path) => path.startsWith('data/'))).toEqual(
      policies.map(({ name }) => `data/${name}.json`)
    );
  });

  it.each(PERSONAL_VALUES)('leaves no "%s" in the database after deletion', (value) => {
    expect(findRows(dumpBefore, value)).not.toEqual([]);
    expect(findRows(dumpAfter, value)).toEqual([]);
  });

  it('leaves no file in the file store after deletion', async () => {
    const fileIds = exportedPaths.flatMap((path) => /^files\/(.+)\./.exec(path)?.[1] ?? []);
    const storedIds = await readdir(server.options.fileDirectory);
    expect(fileIds).not.toEqual([]);
    expect(fileIds.filter((id) => storedIds.includes(id))).toEqual([]);
  });

  it('keeps every ledger entry after deletion', () => {
    const listEntries = (dump) =>
      findRows(dump, person.id).filter((row) => row.tableName === 'ledger_entries');
    expect(listEntries(dumpAfter)).toEqual(listEntries(dumpBefore));
  });
});

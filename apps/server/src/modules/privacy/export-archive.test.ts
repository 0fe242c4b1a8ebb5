import { mediaEndpoints } from '@qamariya/contracts/media';
import { privacyEndpoints } from '@qamariya/contracts/privacy';
import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';

import { createAccount, setUpTestServer, submitApplication } from '#test';

const server = setUpTestServer();
let account;
let entries;

beforeAll(async () => {
  account = await createAccount(server, { balances: { YER: 4321 } });
  await submitApplication(account);
  const archive = await account.call(privacyEndpoints.exportData, {
    body: { pinDigest: account.pinDigest },
  });
  entries = unzipSync(new Uint8Array(archive));
});

const readRecords = (name) => JSON.parse(strFromU8(entries[`data/${name}.json`]));

describe('the data export', () => {
  it('holds the balances', () => {
    expect(readRecords('ledger').wallets[0]).toMatchObject({ currency: 'YER', balance: 4321 });
  });

  it('holds the document number decrypted', () => {
    expect(readRecords('verification').cases[0].documentNumber).toBe(
      `0101${account.phone.slice(-7)}`
    );
  });

  it('holds every uploaded file', () => {
    const extensions = Object.keys(entries)
      .filter((path) => path.startsWith('files/'))
      .map((path) => path.split('.')[1]);
    expect(extensions.sort()).toEqual(['jpg', 'jpg', 'jpg', 'jpg', 'webm']);
  });

  it('holds files decrypted', async () => {
    const { videoRef } = readRecords('verification').cases[0];
    const video = await account.call(mediaEndpoints.getDocument, { params: { id: videoRef } });
    expect(entries[`files/${videoRef}.webm`]).toEqual(new Uint8Array(video));
  });

  it('requires the PIN', async () => {
    await expect(
      account.call(privacyEndpoints.exportData, { body: { pinDigest: '0'.repeat(64) } })
    ).rejects.toMatchObject({ code: 'wrong_pin' });
  });
});

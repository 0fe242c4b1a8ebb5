import { mediaEndpoints } from '@qamariya/contracts/media';
import { privacyEndpoints } from '@qamariya/contracts/privacy';
import { sql } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';

import { createAccount, setUpTestServer, submitApplication } from '#test';

const EXCHANGE_COUNT = 2500;

const server = setUpTestServer();
let account;
let entries;

beforeAll(async () => {
  account = await createAccount(server, { balances: { YER: 4321 } });
  await submitApplication(account);
  await server.context.db.execute(sql`
    insert into exchanges (id, credit_id, user_id, from_currency, from_amount, to_currency, to_amount, created_at)
    select gen_random_uuid(), gen_random_uuid(), ${account.id}, 'YER', amount, 'USD', 1, '2026-01-01'
    from generate_series(1, ${EXCHANGE_COUNT}) amount`);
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

  it('holds each record once when they span several batches', () => {
    const amounts = readRecords('exchanges').map((exchange) => exchange.fromAmount);
    expect(amounts.sort((first, second) => first - second)).toEqual(
      Array.from({ length: EXCHANGE_COUNT }, (_, index) => index + 1)
    );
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

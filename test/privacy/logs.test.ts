import { identityEndpoints } from '@qamariya/contracts/identity';
import { createLogger } from '@qamariya/server/platform';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { createAccount, getOperator, readSms, setUpTestServer, signIn, waitForJobs } from '#test';

import { PERSON } from './person';
import { changePhone, registerPerson } from './use-account';
import {
  depositAndExchange,
  exchangeRemittances,
  exchangeTransfers,
  payPhoneBills,
} from './use-money';

const logLines = [];
const server = setUpTestServer({
  logger: createLogger('trace', { write: (line) => logLines.push(line) }),
});
let person;

/** The gateway's error quotes the recipient and the text, which holds a code. */
async function failSmsDelivery(phone) {
  const deliverSms = server.smsInbox.send.bind(server.smsInbox);
  await waitForJobs(server);
  vi.spyOn(server.smsInbox, 'send').mockImplementationOnce(async (message) => {
    await deliverSms(message);
    throw new Error(`Gateway refused ${message.phone}: ${message.text}`);
  });
  await server.call(identityEndpoints.requestOtp, { body: { phone } });
  await waitForJobs(server);
}

/** The database's error holds the whole row, with the phone and the PIN hash. */
async function failRegistration(phone) {
  await server.context.db.execute(
    sql`alter table users add constraint always_fails check (false) not valid`
  );
  await expect(signIn(server, { ...person, phone })).rejects.toMatchObject({ status: 500 });
}

beforeAll(async () => {
  const operator = await getOperator(server);
  const actors = {
    server,
    operator,
    person: await registerPerson({ server, operator }),
    relative: await createAccount(server, { balances: { YER: 100_000 } }),
  };
  for (const exerciseFeature of [
    depositAndExchange,
    exchangeTransfers,
    exchangeRemittances,
    payPhoneBills,
  ])
    await exerciseFeature(actors);
  person = await changePhone(actors);
  server.clock.advance(60_000);
  await failSmsDelivery(PERSON.newPhone);
  await failRegistration(PERSON.phone);
});

describe('the log of a whole journey', () => {
  it.each(['Gateway refused', 'always_fails'])('reports the failure "%s"', (text) => {
    expect(logLines.join()).toContain(text);
  });

  it('holds no secret', async () => {
    const smsTexts = [
      ...(await readSms(server, PERSON.phone)),
      ...(await readSms(server, PERSON.newPhone)),
    ];
    const secrets = [
      ...smsTexts.join().match(/\b\d{6}\b/g),
      PERSON.phone.slice(4),
      PERSON.newPhone.slice(4),
      PERSON.documentNumber,
      PERSON.fullName,
      person.pinDigest,
      person.token,
      '$argon2',
    ];
    expect(secrets.filter((secret) => logLines.join().includes(secret))).toEqual([]);
  });
});

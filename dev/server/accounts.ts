import { randomInt } from 'node:crypto';

import type { Role } from '@qamariya/contracts/http';
import { buildPinPreimage } from '@qamariya/contracts/identity';
import { CURRENCIES, type Currency } from '@qamariya/contracts/money';
import { kycQueue, verificationEndpoints } from '@qamariya/contracts/verification';
import {
  createSession,
  findUserByPhone,
  hashPin,
  type UserRow,
} from '@qamariya/server/modules/identity';
import { savePrivateFile } from '@qamariya/server/modules/media';
import { createOperator, openAccount } from '@qamariya/server/modules/registration';
import { hashSha256, runTransaction } from '@qamariya/server/platform';

import { type CallEndpoint, createApiClient } from './api-client';
import type { DevServer } from './dev-server';
import { fundAccount } from './fund-account';
import { drawIdCard } from './pictures';
import { ROLE_SETUPS } from './roles';
import { TEST_ACCOUNTS, TEST_PIN } from './test-accounts';

export interface AccountOptions {
  phone?: string;
  fullName?: string;
  /** Defaults to true. */
  verified?: boolean;
  roles?: readonly Role[];
  balances?: Partial<Record<Currency, number>>;
}

/** A signed-in account. */
export interface DevAccount {
  id: string;
  phone: string;
  fullName: string;
  pin: string;
  pinDigest: string;
  token: string;
  call: CallEndpoint;
}

type OperatorName = 'operator' | 'secondOperator';

export function computePinDigest(pin: string): string {
  return hashSha256(buildPinPreimage(pin));
}

const pinDigest = computePinDigest(TEST_PIN);
/** Computed once, because argon2id is slow and every development server has the same pepper. */
let testPinHash: Promise<string> | undefined;
let idCard: Promise<Buffer> | undefined;
const operatorsByServer = new WeakMap<
  DevServer['context'],
  Partial<Record<OperatorName, Promise<UserRow>>>
>();

async function openSession(
  server: DevServer,
  { id, phone, fullName }: UserRow
): Promise<DevAccount> {
  const device = {
    installationId: id,
    model: 'Tecno Spark 20',
    system: 'Android 13',
    appVersion: '1.0.0',
  };
  const token = await runTransaction(server.context, (tx) =>
    createSession(tx, id, pinDigest, device)
  );
  return {
    id,
    phone,
    fullName,
    pin: TEST_PIN,
    pinDigest,
    token,
    call: createApiClient(server.url, token),
  };
}

/** The random start keeps a restarted development server clear of the numbers that it has used. */
let lastPhoneSuffix = randomInt(1_000_000, 9_000_000);

/** The numbers are consecutive, because independent random ones occasionally collide. */
function generatePhone(): string {
  lastPhoneSuffix += 1;
  return `+96773${lastPhoneSuffix}`;
}

/** Decoders ignore the id after the end of the JPEG, which gives each photo its own content hash. */
async function saveIdPhoto({ context }: DevServer, ownerId: string): Promise<string> {
  const content = Buffer.concat([
    await (idCard ??= drawIdCard('967731234567')),
    Buffer.from(ownerId),
  ]);
  return savePrivateFile(context, { ownerId, contentType: 'image/jpeg', content });
}

async function registerAccount(server: DevServer, options: AccountOptions): Promise<DevAccount> {
  const { phone = generatePhone(), fullName = 'Salem Nasser Ahmed' } = options;
  const pinHash = await (testPinHash ??= hashPin(server.context, pinDigest));
  const user = await runTransaction(server.context, (tx) =>
    openAccount(tx, { phone, pinHash, lang: 'ar' })
  );
  const account = await openSession(server, user);
  await account.call(verificationEndpoints.register, {
    body: { fullName, dob: '1994-05-14', idPhotoRef: await saveIdPhoto(server, user.id) },
  });
  return { ...account, fullName };
}

/** Opens a new session for the account that has `phone`, if there is one. */
export async function findAccount(
  server: DevServer,
  phone: string
): Promise<DevAccount | undefined> {
  const user = await findUserByPhone(server.context.db, phone);
  return user && openSession(server, user);
}

async function ensureOperator({ context }: DevServer, name: OperatorName): Promise<UserRow> {
  const operator = await findUserByPhone(context.db, TEST_ACCOUNTS[name].phone);
  return operator ?? createOperator(context, { ...TEST_ACCOUNTS[name], pinDigest });
}

/** Returns an operator who approves and funds the other accounts, with a fresh session. */
export async function getOperator(
  server: DevServer,
  name: OperatorName = 'operator'
): Promise<DevAccount> {
  const operators = operatorsByServer.get(server.context) ?? {};
  operatorsByServer.set(server.context, operators);
  operators[name] ??= ensureOperator(server, name);
  return openSession(server, await operators[name]);
}

/** Creates an account through the real use cases. */
export async function createAccount(
  server: DevServer,
  options: AccountOptions = {}
): Promise<DevAccount> {
  const { verified = true, roles = [], balances = {} } = options;
  const operator = await getOperator(server);
  const account = await registerAccount(server, options);

  if (verified) await operator.call(kycQueue.approve, { params: { id: account.id } });
  for (const currency of CURRENCIES) {
    const amount = balances[currency];
    if (amount) await fundAccount(server, account, { amount, currency });
  }
  for (const role of roles) await ROLE_SETUPS[role]?.({ server, account, operator });
  return account;
}

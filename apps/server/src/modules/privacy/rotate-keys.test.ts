import { readdir } from 'node:fs/promises';

import { beforeAll, describe, expect, it } from 'vitest';

import { listOwnedFiles, readFileContent } from '#modules/media';
import { findCurrentApplication } from '#modules/verification';
import { createKeyring } from '#platform';
import { createAccount, DEV_SECRETS, setUpTestServer, submitApplication } from '#test';

import { reencryptStoredData } from './rotate-keys';

const server = setUpTestServer();
const NEW_KEY = 'a-newer-encryption-key-0123456789abcdef';
let account;
let originalContents;

function createContext(...encryptionKeys) {
  return { ...server.context, keyring: createKeyring({ ...DEV_SECRETS, encryptionKeys }) };
}

async function readAllFiles(context) {
  const files = await listOwnedFiles(context, account.id);
  return Promise.all(
    files.map(async (file) => (await readFileContent(context, file)).toString('base64'))
  );
}

const rotateKeys = () => reencryptStoredData(createContext(NEW_KEY, ...DEV_SECRETS.encryptionKeys));

beforeAll(async () => {
  account = await createAccount(server, { verified: false });
  await submitApplication(account);
  originalContents = await readAllFiles(server.context);
  await rotateKeys();
});

describe('key rotation', () => {
  it('makes files readable with the new key alone', async () => {
    expect(await readAllFiles(createContext(NEW_KEY))).toEqual(originalContents);
  });

  it('makes encrypted columns readable with the new key alone', async () => {
    const { documentNumber } = await findCurrentApplication(createContext(NEW_KEY), account.id);
    expect(documentNumber).toBe(`0101${account.phone.slice(-7)}`);
  });

  it('leaves one copy of a file', async () => {
    const [file] = await listOwnedFiles(server.context, account.id);
    expect(await readdir(`${server.options.fileDirectory}/${file.id}`)).toHaveLength(1);
  });

  it('has nothing to do when repeated', async () => {
    expect(await rotateKeys()).toEqual({ valueCount: 0, fileCount: 0 });
  });
});

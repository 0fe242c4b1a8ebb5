import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { identityEndpoints } from '@qamariya/contracts/identity';
import { mediaEndpoints } from '@qamariya/contracts/media';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createAccount, drawIdCard, getBalance } from '#test';

import { startServerCommand } from '../../dev/production/built-server';
import { loadSampleData } from '../../dev/server/sample-data';
import { startTemporaryServer } from '../../dev/server/temporary-server';
import { connectAccount, createDirectory, createEmptyStorage, setUpProduction } from './fixtures';

const { devServer, getEnvironment, startServer } = setUpProduction();

describe('a backup', () => {
  it('restores into an empty database and file directory, and verifies', async () => {
    await loadSampleData(devServer);
    const account = await createAccount(devServer, { balances: { YER: 12_345 } });
    const params = await account.call(mediaEndpoints.uploadDocument, {
      file: await drawIdCard('2'),
    });
    const dumpPath = join(await createDirectory(), 'qamariya.dump');
    const storage = await createEmptyStorage();

    execFileSync('pg_dump', [
      '--format=custom',
      `--file=${dumpPath}`,
      devServer.options.databaseUrl,
    ]);
    await cp(devServer.options.fileDirectory, storage.fileDirectory, { recursive: true });
    execFileSync('pg_restore', [
      '--no-owner',
      '--single-transaction',
      `--dbname=${storage.databaseUrl}`,
      dumpPath,
    ]);

    const restoredAccount = connectAccount(await startServer(storage), account);
    expect(await startServerCommand(getEnvironment(storage), 'verify-ledger').exitCode).toBe(0);
    expect(await getBalance(restoredAccount)).toBe(12_345);
    expect(await restoredAccount.call(mediaEndpoints.getDocument, { params })).toEqual(
      await account.call(mediaEndpoints.getDocument, { params })
    );
  });
});

describe('commands', () => {
  it('rotate-keys leaves documents readable without the old key', async () => {
    const source = await startTemporaryServer();
    onTestFinished(() => source.stop());
    const account = await createAccount(source);
    const params = await account.call(mediaEndpoints.uploadDocument, {
      file: await drawIdCard('3'),
    });
    const original = await account.call(mediaEndpoints.getDocument, { params });
    const newKey = randomBytes(32).toString('base64');
    const environment = getEnvironment(source.options);

    await startServerCommand(
      { ...environment, ENCRYPTION_KEYS: `${newKey},${environment.ENCRYPTION_KEYS}` },
      'rotate-keys'
    ).exitCode;

    const { call } = connectAccount(
      await startServer(source.options, { ENCRYPTION_KEYS: newKey }),
      account
    );
    expect(await call(mediaEndpoints.getDocument, { params })).toEqual(original);
  });

  it('reset-operator-pin prints a PIN and ends the sessions', async () => {
    const operator = await createAccount(devServer, { roles: ['operator'] });
    const command = startServerCommand(
      getEnvironment(devServer.options),
      'reset-operator-pin',
      '--phone',
      operator.phone
    );
    await command.exitCode;

    expect(command.output).toMatch(/PIN is \d{6}/);
    await expect(operator.call(identityEndpoints.getProfile)).rejects.toMatchObject({
      status: 401,
    });
  });
});

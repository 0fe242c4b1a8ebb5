import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium } from '@playwright/test';
import { identityEndpoints } from '@qamariya/contracts/identity';
import { mediaEndpoints } from '@qamariya/contracts/media';
import { transferEndpoints } from '@qamariya/contracts/transfers';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createAccount, createApiClient, drawIdCard, getBalance, setUpTestServer } from '#test';

import { getLaunchOptions } from '../../dev/browser/chromium';
import {
  buildEnvironment,
  PROXY_HEADERS,
  startBuiltServer,
  startServerCommand,
} from '../../dev/production/built-server';
import { findFreePorts, startProcess, waitUntil } from '../../dev/production/processes';
import {
  dropDatabase,
  ensureDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/server/database';
import { loadSampleData } from '../../dev/server/sample-data';
import { startTemporaryServer } from '../../dev/server/temporary-server';
import { enterPin, getBalances, getField, getText, pressButton } from '../browser/actions';
import { startKannel } from './kannel';
import { startSeaweedFs } from './seaweedfs';

const devServer = setUpTestServer();
let rootDirectory;
let kannel;

beforeAll(async () => {
  rootDirectory = await mkdtemp(join(tmpdir(), 'qamariya-production-'));
  kannel = await startKannel(rootDirectory);
});

afterAll(async () => {
  await kannel.stop();
  await rm(rootDirectory, { recursive: true });
});

function createDirectory() {
  return mkdtemp(join(rootDirectory, 'directory-'));
}

async function createEmptyStorage() {
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `qamariya_test_${randomBytes(6).toString('hex')}`
  );
  await ensureDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return { databaseUrl, fileDirectory: await createDirectory() };
}

function getEnvironment(storage, overrides) {
  return buildEnvironment(storage, { KANNEL_URL: kannel.url, ...overrides });
}

async function startServer(storage = devServer.options, overrides = {}) {
  const server = await startBuiltServer(getEnvironment(storage, overrides));
  onTestFinished(() => server.stop());
  return server;
}

function connectAccount(server, account) {
  return { ...account, call: createApiClient(server.url, account.token, PROXY_HEADERS) };
}

describe('the built server', () => {
  it('migrates an empty database when two servers start together', async () => {
    const storage = await createEmptyStorage();
    await expect(Promise.all([startServer(storage), startServer(storage)])).resolves.toHaveLength(
      2
    );
  });

  it('refuses a request that reached the proxy without TLS', async () => {
    const { url } = await startServer();
    expect(await (await fetch(`${url}/rates`)).json()).toMatchObject({ code: 'https_required' });
  });

  it('allows only the listed origins', async () => {
    const { url } = await startServer(devServer.options, {
      CORS_ORIGINS: 'https://wallet.example',
    });
    const getAllowedOrigin = async (Origin) =>
      (await fetch(`${url}/rates`, { headers: { ...PROXY_HEADERS, Origin } })).headers.get(
        'Access-Control-Allow-Origin'
      );
    expect([
      await getAllowedOrigin('https://wallet.example'),
      await getAllowedOrigin('https://other.example'),
    ]).toEqual(['https://wallet.example', null]);
  });

  it('serves metrics only on their own port', async () => {
    const [metricsPort] = await findFreePorts(1);
    const { url } = await startServer(devServer.options, { METRICS_PORT: metricsPort });
    expect((await fetch(`${url}/metrics`, { headers: PROXY_HEADERS })).status).toBe(404);
    expect(await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text()).toContain(
      'route="/ready"'
    );
  });

  it('logs a request as JSON under the id that it returns', async () => {
    const server = await startServer();
    const requestId = (await fetch(`${server.url}/rates`, { headers: PROXY_HEADERS })).headers.get(
      'X-Request-Id'
    );
    await server.stop();
    expect(
      JSON.parse(server.output.split('\n').find((line) => line.includes(requestId)))
    ).toMatchObject({ route: '/rates', status: 200 });
  });

  it('finishes a payment in progress before it exits on SIGTERM', async () => {
    const server = await startServer();
    const sender = connectAccount(
      server,
      await createAccount(devServer, { balances: { YER: 500 } })
    );
    const { phone } = await createAccount(devServer);
    const pool = devServer.context.db.$client;
    const lockHolder = await pool.connect();
    await lockHolder.query('begin');
    await lockHolder.query('select from users where id = $1 for update', [sender.id]);

    const payment = sender.call(transferEndpoints.create, {
      body: { phone, amount: 500, currency: 'YER', pinDigest: sender.pinDigest },
    });
    await waitUntil(
      'the blocked payment',
      async () =>
        (
          await pool.query(
            `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
          )
        ).rowCount
    );
    const exitCode = server.stop();
    await waitUntil('the shutdown to start', () => server.output.includes('Shutting down'));
    lockHolder.release(true);

    expect([await payment, await exitCode]).toMatchObject([{ amount: 500 }, 0]);
  });
});

describe('external services', () => {
  it('delivers an Arabic sign-in code intact through Kannel', async () => {
    const server = await startServer(await createEmptyStorage());
    const phone = '+967771230001';
    await createApiClient(
      server.url,
      undefined,
      PROXY_HEADERS
    )(identityEndpoints.requestOtp, { body: { phone }, language: 'ar' });

    const { text } = await waitUntil('the SMS', () =>
      kannel.listMessages().find((message) => message.phone === phone)
    );
    expect(text).toMatch(/^رمز التحقق في قمرية: \d{6}\. لا تشاركه مع أحد، ولا مع موظفينا\.$/);
  });

  it('stores and serves a document through SeaweedFS', async () => {
    const store = await startSeaweedFs(await createDirectory());
    onTestFinished(() => store.stop());
    const server = await startServer(devServer.options, {
      FILE_DIRECTORY: '',
      ...store.environment,
    });
    const { call } = connectAccount(server, await createAccount(devServer));

    const { id } = await call(mediaEndpoints.uploadDocument, { file: await drawIdCard('1') });
    const content = Buffer.from(await call(mediaEndpoints.getDocument, { params: { id } }));

    expect(await store.listKeys()).toEqual([expect.stringContaining(id)]);
    expect(content.subarray(0, 3).toString('hex')).toBe('ffd8ff');
  });
});

describe('a backup', () => {
  it('restores into an empty database and file directory, and verifies', async () => {
    await loadSampleData(devServer);
    const account = await createAccount(devServer, { balances: { YER: 12_345 } });
    const params = await account.call(mediaEndpoints.uploadDocument, {
      file: await drawIdCard('2'),
    });
    const dumpPath = join(rootDirectory, 'qamariya.dump');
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

describe('the dist directory', () => {
  it('holds no development secret or test account', async () => {
    const scriptNames = (await readdir('dist', { recursive: true })).filter((name) =>
      name.endsWith('.js')
    );
    const scripts = await Promise.all(
      scriptNames.map((name) => readFile(join('dist', name), 'utf8'))
    );
    expect(
      scriptNames.filter((_name, index) =>
        /development-only|\+96777000000|\/dev\/sms/.test(scripts[index])
      )
    ).toEqual([]);
  });

  it('runs outside the checkout over TLS, and its first operator signs in', async () => {
    const cwd = await createDirectory();
    const [port] = await findFreePorts(1);
    const phone = '+967771230002';
    const env = getEnvironment(await createEmptyStorage(), {
      PATH: process.env.PATH,
      PORT: port,
      TLS_PROXIES: '',
      TLS_CERT_FILE: 'cert.pem',
      TLS_KEY_FILE: 'key.pem',
    });
    await cp('dist', cwd, { recursive: true });
    execFileSync('npm', ['install', '--omit=dev', '--prefer-offline', `--prefix=${cwd}`], { cwd });
    execFileSync(
      'openssl',
      'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout key.pem -out cert.pem'.split(
        ' '
      ),
      { cwd, stdio: 'ignore' }
    );
    const [pin] = /\b\d{6}\b/.exec(
      execFileSync(
        'npm',
        ['start', '--silent', '--', 'create-operator', '--phone', phone, '--name', 'Arwa Saleh'],
        { cwd, env }
      )
    );
    const server = startProcess(process.execPath, ['server/main.js'], { cwd, env });
    onTestFinished(() => server.stop());
    await waitUntil('the server', () => server.output.includes('Listening'));

    const browser = await chromium.launch(getLaunchOptions());
    onTestFinished(() => browser.close());
    const page = await browser.newPage({ ignoreHTTPSErrors: true, locale: 'en' });
    const origin = `https://127.0.0.1:${port}`;
    const problems = [];
    page.on(
      'request',
      (request) =>
        /^http/.test(request.url()) &&
        !request.url().startsWith(origin) &&
        problems.push(request.url())
    );
    page.on(
      'console',
      (message) => /Content Security Policy/i.test(message.text()) && problems.push(message.text())
    );
    page.on('pageerror', (error) => problems.push(error.message));

    const response = await page.goto(origin);
    await pressButton(page, 'Sign in or register');
    await getField(page, 'Phone number').fill(phone);
    await pressButton(page, 'Send code');
    const { text } = await waitUntil('the SMS', () =>
      kannel.listMessages().find((message) => message.phone === phone)
    );
    await getField(page, 'Verification code').first().fill(/\d{6}/.exec(text)[0]);
    await enterPin(page, pin);
    await getBalances(page).waitFor();
    await page.goto(`${origin}/app/admin/kyc`);
    await getText(page, 'Nothing is waiting').waitFor();

    expect(response.headers()).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age'),
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
    expect(problems).toEqual([]);
  });
});

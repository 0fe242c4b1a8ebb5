import { identityEndpoints } from '@qamariya/contracts/identity';
import { mediaEndpoints } from '@qamariya/contracts/media';
import { transferEndpoints } from '@qamariya/contracts/transfers';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createAccount, createApiClient, drawIdCard } from '#test';

import { PROXY_HEADERS } from '../../dev/production/built-server';
import { findFreePorts, waitUntil } from '../../dev/production/processes';
import { connectAccount, createDirectory, createEmptyStorage, setUpProduction } from './fixtures';
import { startSeaweedFs } from './seaweedfs';

const { devServer, kannel, startServer } = setUpProduction();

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

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createContext, createServer } from '@qamariya/server';
import {
  closeDatabase,
  type Context,
  createLogger,
  type Logger,
  type Secrets,
} from '@qamariya/server/platform';
import cors from 'cors';
import { Router } from 'express';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

import { type CallEndpoint, createApiClient } from './api-client';
import { ensureDatabase } from './database';
import { createDevRouter } from './dev-routes';
import { loadReferenceData } from './reference-data';
import { connectFakePartner } from './reference-data/partners';
import { FakeBiller } from './stand-ins/fake-biller';
import { FakePartner } from './stand-ins/fake-partner';
import { MovableClock } from './stand-ins/movable-clock';
import { SmsInbox } from './stand-ins/sms-inbox';

/** Stable, so that a development database stays readable across restarts. */
export const DEV_SECRETS: Secrets = {
  pepper: 'development-only-pepper-0123456789abcdef',
  encryptionKeys: ['development-only-encryption-key-0123456789'],
};

export interface DevServerOptions {
  databaseUrl: string;
  fileDirectory: string;
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to loopback. */
  host?: string;
  webDirectory?: string;
  logger?: Logger;
}

export interface DevServer {
  url: string;
  options: DevServerOptions;
  context: Context;
  partner: FakePartner;
  clock: MovableClock;
  smsInbox: SmsInbox;
  biller: FakeBiller;
  /** Calls the API signed out. */
  call: CallEndpoint;
  /** Leaves jobs and sweeps to other servers on the same database. */
  stopBackgroundWork(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts the real server with stand-ins for its external dependencies. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, port = 0, host = '127.0.0.1', logger = createLogger('warn') } = options;
  const clock = new MovableClock();
  const smsInbox = new SmsInbox();
  const biller = new FakeBiller();
  const fileStore = new Disk(
    new FSDriver({ location: options.fileDirectory, visibility: 'private' })
  );
  const devMiddleware = Router();

  await ensureDatabase(databaseUrl);
  const context = await createContext({
    databaseUrl,
    secrets: DEV_SECRETS,
    adapters: { clock, sms: smsInbox, biller, fileStore, logger },
  });
  const server = createServer(context, {
    middleware: [devMiddleware, cors({ maxAge: 7200 })],
    webDirectory: options.webDirectory,
  });
  const listener = server.app.listen(port, host);
  // Longer than a client's idle timeout, so that the server never closes a socket being reused.
  listener.keepAliveTimeout = 65_000;
  await once(listener, 'listening');

  const url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const devServer: DevServer = {
    url,
    options,
    context,
    partner: new FakePartner(),
    clock,
    smsInbox,
    biller,
    call: createApiClient(url),
    stopBackgroundWork: () => server.stop(),
    async stop() {
      listener.close().closeAllConnections();
      await server.stop();
      await closeDatabase(context.db, context);
    },
  };
  devMiddleware.use('/dev', createDevRouter(devServer));
  await loadReferenceData(devServer);
  await connectFakePartner(devServer);
  return devServer;
}

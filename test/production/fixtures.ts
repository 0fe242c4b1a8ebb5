import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { createApiClient, setUpTestServer } from '#test';

import {
  buildEnvironment,
  PROXY_HEADERS,
  startBuiltServer,
} from '../../dev/production/built-server';
import {
  dropDatabase,
  ensureDatabase,
  generateTemporaryDatabaseUrl,
} from '../../dev/server/database';
import { startKannel } from './kannel';

export async function createDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'qamariya-production-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

export async function createEmptyStorage() {
  const databaseUrl = generateTemporaryDatabaseUrl();
  await ensureDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return { databaseUrl, fileDirectory: await createDirectory() };
}

export function connectAccount(server, account) {
  return { ...account, call: createApiClient(server.url, account.token, PROXY_HEADERS) };
}

/** Gives a test file a development server, Kannel, and functions that run the build against them. */
export function setUpProduction() {
  const devServer = setUpTestServer();
  const kannel = {};
  let kannelDirectory;

  beforeAll(async () => {
    kannelDirectory = await mkdtemp(join(tmpdir(), 'qamariya-kannel-'));
    Object.assign(kannel, await startKannel(kannelDirectory));
  });

  afterAll(async () => {
    await kannel.stop();
    await rm(kannelDirectory, { recursive: true });
  });

  function getEnvironment(storage, overrides) {
    return buildEnvironment(storage, { KANNEL_URL: kannel.url, ...overrides });
  }

  async function startServer(storage = devServer.options, overrides = {}) {
    const server = await startBuiltServer(getEnvironment(storage, overrides));
    onTestFinished(() => server.stop());
    return server;
  }

  return { devServer, kannel, getEnvironment, startServer };
}

import { fileURLToPath } from 'node:url';

import { DEV_SECRETS } from '../../dev/server/dev-server';
import { findFreePorts, startProcess, waitUntil } from './processes';

const SERVER_SCRIPT = fileURLToPath(new URL('../../dist/server/main.js', import.meta.url));

/** What a TLS proxy adds to each request. */
export const PROXY_HEADERS = { 'X-Forwarded-Proto': 'https' };

/** The configuration of a built server that shares the database and files of a dev server. */
export function buildEnvironment({ databaseUrl, fileDirectory }, overrides = {}) {
  return {
    DATABASE_URL: databaseUrl,
    FILE_DIRECTORY: fileDirectory,
    PIN_PEPPER: DEV_SECRETS.pepper,
    ENCRYPTION_KEYS: DEV_SECRETS.encryptionKeys.join(),
    HOST: '127.0.0.1',
    TLS_PROXIES: 'loopback',
    ...overrides,
  };
}

export async function runServerCommand(env, ...commandArguments) {
  const command = startProcess(process.execPath, [SERVER_SCRIPT, ...commandArguments], { env });
  const [exitCode] = await command.exited;
  return { exitCode, output: command.output };
}

/** Starts the built server as if behind a TLS proxy, and waits until it is ready. */
export async function startBuiltServer(environment, { port, stdio, nodeArguments = [] } = {}) {
  port ??= (await findFreePorts(1))[0];
  const env = { ...environment, PORT: String(port) };
  const server = startProcess(process.execPath, [...nodeArguments, SERVER_SCRIPT], { env, stdio });
  const url = `http://127.0.0.1:${port}`;

  let hasExited = false;
  void server.exited.then(() => (hasExited = true));
  await waitUntil('the built server', async () => hasExited || (await fetch(`${url}/ready`)).ok);
  if (hasExited) throw new Error(`The built server exited: ${server.output}`);
  return Object.assign(server, { url, port });
}

import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

export interface LoopbackServer {
  url: string;
  port: number;
  stop(): Promise<unknown>;
}

export interface ChildProcessHandle {
  pid: number | undefined;
  output: string;
  exitCode: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function listenOnLoopback(handleRequest?: RequestListener): Promise<LoopbackServer> {
  const listener = createServer({ keepAliveTimeout: 65_000 }, handleRequest).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    port,
    stop() {
      listener.close().closeAllConnections();
      return once(listener, 'close');
    },
  };
}

export async function findFreePorts(count: number): Promise<number[]> {
  const servers = await Promise.all(Array.from({ length: count }, () => listenOnLoopback()));
  await Promise.all(servers.map((server) => server.stop()));
  return servers.map((server) => server.port);
}

/** Polls until `getResult` resolves with a truthy value, and returns that value. */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Result | Promise<Result>,
  timeoutMs = 120_000
): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await Promise.resolve()
      .then(getResult)
      .catch(() => undefined);
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}

/** Starts a child process and collects its output. */
export function startProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {}
): ChildProcessHandle {
  const child = spawn(command, commandArguments, options);
  const handle: ChildProcessHandle = {
    pid: child.pid,
    output: '',
    exitCode: once(child, 'close').then(() => child.exitCode),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return handle.exitCode;
    },
  };
  for (const stream of [child.stdout, child.stderr])
    stream?.setEncoding('utf8').on('data', (text: string) => (handle.output += text));
  return handle;
}

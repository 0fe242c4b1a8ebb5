import { request as sendRequest } from 'node:http';
import { pipeline } from 'node:stream';
import { json as readJson } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import {
  buildEnvironment,
  PROXY_HEADERS,
  startBuiltServer,
} from '../../dev/production/built-server';
import { listenOnLoopback } from '../../dev/production/processes';

const LOST_REPLY_PROBABILITY = 0.01;
const LATE_BILLER_PROBABILITY = 0.05;

function startBiller({ biller }, random) {
  return listenOnLoopback(async (request, response) => {
    try {
      const input = await readJson(request);
      if (random.nextDouble() < LATE_BILLER_PROBABILITY) await setTimeout(500);
      response.end(JSON.stringify(await biller[request.url.slice(1)](input)));
    } catch {
      response.destroy();
    }
  });
}

/** A load balancer that sends each request to a random server and loses some of the replies. */
function startProxy(servers, random) {
  return listenOnLoopback((request, response) => {
    const options = { method: request.method, headers: { ...request.headers, ...PROXY_HEADERS } };
    const upstream = sendRequest(random.pickItem(servers).url + request.url, options, (reply) => {
      if (random.nextDouble() < LOST_REPLY_PROBABILITY) response.destroy();
      pipeline(reply, response.writeHead(reply.statusCode, reply.headers), () => undefined);
    });
    request.pipe(upstream).on('error', () => response.destroy());
  });
}

/** Starts two built servers behind a proxy, on the database of `devServer`. */
export async function startCluster(devServer, random) {
  const biller = await startBiller(devServer, random);
  const smsGateway = await listenOnLoopback((_request, response) => response.writeHead(202).end());
  const environment = buildEnvironment(devServer.options, {
    KANNEL_URL: smsGateway.url,
    BILLER_MODULE: fileURLToPath(new URL('biller-adapter.js', import.meta.url)),
    BILLER_URL: biller.url,
    LOG_LEVEL: 'error',
  });
  const servers = await Promise.all([startBuiltServer(environment), startBuiltServer(environment)]);
  const proxy = await startProxy(servers, random);
  const crashReports = [];

  /** A process that a signal ended has no exit code, so a code means that it had crashed. */
  async function killServer(server) {
    if ((await server.stop('SIGKILL')) !== null)
      crashReports.push(`A server crashed: ${server.output.slice(-1500)}`);
  }

  return {
    url: proxy.url,
    crashReports,
    async replaceServer(index) {
      await killServer(servers[index]);
      servers[index] = await startBuiltServer(environment);
    },
    stop: () =>
      Promise.all([...servers.map(killServer), proxy.stop(), biller.stop(), smsGateway.stop()]),
  };
}

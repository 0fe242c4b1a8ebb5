import { randomUUID } from 'node:crypto';
import { createServer, type Server } from 'node:http';

import type { RequestHandler } from 'express';
import { collectDefaultMetrics, Histogram, register } from 'prom-client';

import { type Logger, REQUEST_ID_HEADER } from '#platform';

const requestDuration = new Histogram({
  name: 'http_request_duration_seconds',
  help: 'Duration of HTTP requests',
  labelNames: ['method', 'route', 'status'],
  buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
});

/** Logs and times each request by its route pattern. A URL may hold a phone number or a code. */
export function createRequestObserver(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      const durationMs = performance.now() - startTime;
      const route = (request.route as { path: string } | undefined)?.path ?? 'other';
      const labels = { method: request.method, route, status: response.statusCode };
      requestDuration.observe(labels, durationMs / 1000);
      logger.info({ requestId, ...labels, durationMs: Math.round(durationMs) }, 'Request');
    });
    next();
  };
}

/** Serves Prometheus metrics on a listener of its own, so that the public port never has them. */
export function createMetricsServer(): Server {
  collectDefaultMetrics();
  return createServer((_request, response) => {
    response.setHeader('Content-Type', register.contentType);
    void register.metrics().then((text) => response.end(text));
  });
}

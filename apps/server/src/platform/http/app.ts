import { commonRefusals, type Endpoint } from '@qamariya/contracts/http';
import express, { type Express, type RequestHandler, Router } from 'express';

import type { Context } from '../context';
import { createRequestHandler } from './handler';
import { createErrorHandler } from './reply';
import type { FindSession, Route } from './route';
import { createWebAppRouter } from './web-app';

interface HttpAppOptions {
  context: Context;
  routes: readonly Route[];
  findSession: FindSession;
  /** Runs before every route. */
  middleware: readonly RequestHandler[];
  webDirectory?: string;
}

function getFirstSegment(path: string): string {
  return path.split(/[/?]/, 2)[1] ?? '';
}

function countParams({ endpoint }: Route): number {
  return endpoint.path.split(':').length;
}

/** Express tests routes one by one, so each first path segment gets a router of its own. */
function createApiRouter({ context, routes, findSession }: HttpAppOptions): RequestHandler {
  const routersBySegment = new Map<string, Router>();

  // Literal paths go first: `/transfers/recipients` must match before `/transfers/:id`.
  for (const route of routes.toSorted(
    (first, second) => countParams(first) - countParams(second)
  )) {
    const { method, path } = route.endpoint;
    const router = routersBySegment.get(getFirstSegment(path)) ?? Router();
    routersBySegment.set(getFirstSegment(path), router);
    router[method.toLowerCase() as Lowercase<Endpoint['method']>](
      path,
      createRequestHandler(context, findSession, route)
    );
  }

  return (request, response, next) => {
    const router = routersBySegment.get(getFirstSegment(request.url));
    if (router) router(request, response, next);
    else next();
  };
}

export function createHttpApp(options: HttpAppOptions): Express {
  const app = express();
  app.disable('x-powered-by');
  app.use([...options.middleware, createApiRouter(options)]);
  if (options.webDirectory) app.use(createWebAppRouter(options.webDirectory));
  app.use(() => {
    throw commonRefusals.notFound();
  });
  app.use(createErrorHandler(options.context.logger));
  return app;
}

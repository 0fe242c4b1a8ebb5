import { defineRefusal } from '@qamariya/contracts/http';
import { systemEndpoints } from '@qamariya/contracts/system';
import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet, { strictTransportSecurity, xContentTypeOptions } from 'helmet';

import { WEB_APP_PATH } from '#platform';

import type { Config } from './config';

/** A proxy calls these directly, without TLS. */
const PROBE_PATHS: string[] = [systemEndpoints.getHealth.path, systemEndpoints.getReadiness.path];

const httpsRequired = defineRefusal('https_required', 403, {
  en: 'Use an https address',
  ar: 'استخدم عنواناً يبدأ بـ https',
});

const requireHttps: RequestHandler = (request, _response, next) => {
  next(request.secure || PROBE_PATHS.includes(request.path) ? undefined : httpsRequired());
};

/** The headers that only a page needs. API replies stay small without them. */
function createPageHeaders({ EXPO_PUBLIC_SENTRY_DSN: sentryDsn }: Config): RequestHandler {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web inserts its style rules at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  return (request, response, next) =>
    request.url.startsWith(WEB_APP_PATH) ? setHeaders(request, response, next) : next();
}

export function createSecurityMiddleware(config: Config): RequestHandler[] {
  const corsMiddleware = config.CORS_ORIGINS
    ? [cors({ origin: config.CORS_ORIGINS, maxAge: 7200 })]
    : [];
  return [
    requireHttps,
    strictTransportSecurity(),
    xContentTypeOptions(),
    createPageHeaders(config),
    ...corsMiddleware,
  ];
}

import { gzipSync } from 'node:zlib';

import { commonRefusals, Refusal, type RefusalBody } from '@qamariya/contracts/http';
import type { Language } from '@qamariya/contracts/language';
import type { ErrorRequestHandler, Request, Response } from 'express';

import type { Logger } from '../logger';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** A shorter reply fits in one packet without compression. */
const MIN_COMPRESSED_LENGTH = 1000;

export function getLanguage(request: Request): Language {
  const header = request.headers['accept-language'] ?? 'en';
  if (header === 'ar' || header === 'en') return header;
  return request.acceptsLanguages('en', 'ar') === 'ar' ? 'ar' : 'en';
}

export function sendJson(response: Response, status: number, body: unknown): void {
  response.statusCode = status;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Cache-Control', 'no-store');

  const json = JSON.stringify(body);
  if (json.length >= MIN_COMPRESSED_LENGTH && response.req.acceptsEncodings('gzip')) {
    response.setHeader('Content-Encoding', 'gzip').end(gzipSync(json));
  } else {
    response.end(json);
  }
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  function convertToRefusal(error: unknown, response: Response): Refusal {
    if (error instanceof Refusal) return error;
    // The router throws URIError for a path with invalid percent-encoding.
    if (error instanceof URIError) return commonRefusals.malformedRequest();
    logger.error(
      { err: error, requestId: response.getHeader(REQUEST_ID_HEADER) },
      'Request failed'
    );
    return commonRefusals.internalError();
  }

  return (error: unknown, request, response, _next) => {
    const { status, code, text, details } = convertToRefusal(error, response);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (typeof details?.retryAfterSeconds === 'number')
      response.setHeader('Retry-After', details.retryAfterSeconds);
    const body: RefusalBody = { code, message: text[getLanguage(request)], details };
    sendJson(response, status, body);
  };
}

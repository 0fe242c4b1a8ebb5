import { commonRefusals, Refusal, type RefusalBody } from '@qamariya/contracts/http';
import type { Language } from '@qamariya/contracts/language';
import type { ErrorRequestHandler, Request, Response } from 'express';

import type { Logger } from '../logger';

export function getLanguage(request: Request): Language {
  const header = request.headers['accept-language'] ?? 'en';
  if (header === 'ar' || header === 'en') return header;
  return request.acceptsLanguages('en', 'ar') === 'ar' ? 'ar' : 'en';
}

export function sendJson(response: Response, status: number, body: unknown): void {
  response.statusCode = status;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Cache-Control', 'no-store');
  response.end(JSON.stringify(body));
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  function convertToRefusal(error: unknown): Refusal {
    if (error instanceof Refusal) return error;
    // The router throws URIError for a path with invalid percent-encoding.
    if (error instanceof URIError) return commonRefusals.malformedRequest();
    logger.error({ err: error }, 'Request failed');
    return commonRefusals.internalError();
  }

  return (error: unknown, request, response, _next) => {
    const { status, code, text, details } = convertToRefusal(error);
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

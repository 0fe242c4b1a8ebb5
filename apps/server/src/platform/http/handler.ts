import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { commonRefusals, type Endpoint, fileSchema } from '@qamariya/contracts/http';
import type { Language } from '@qamariya/contracts/language';
import { createErrorMap } from '@qamariya/contracts/validation';
import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';

import type { Context } from '../context';
import { createBodyReader } from './read-body';
import { getLanguage, sendJson } from './reply';
import type { FileReply, FindSession, Route, Session } from './route';

async function authorizeRequest(
  context: Context,
  findSession: FindSession,
  { access }: Endpoint,
  request: Request
): Promise<Session | undefined> {
  if (access === 'public' || access === 'partner') return undefined;

  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = token === undefined ? undefined : await findSession(context, token);
  if (access === 'optional') return session;
  if (!session) throw commonRefusals.unauthenticated();
  if (!session.roles.includes(access)) throw commonRefusals.forbidden();
  return session;
}

function parseInput(schema: z.ZodType | undefined, input: unknown, language: Language): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(input, { error: createErrorMap(language) });
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues) fields[path.join('.')] ??= message;
  throw commonRefusals.invalidInput({ fields });
}

function parseParams({ params }: Endpoint, request: Request): unknown {
  const result = params?.safeParse(request.params);
  if (result?.success === false) throw commonRefusals.notFound();
  return result?.data;
}

function readIdempotencyKey({ idempotency }: Endpoint, request: Request): string | undefined {
  const key = request.get('idempotency-key');
  if (!idempotency || (idempotency === 'optional' && key === undefined)) return undefined;
  if (!/^[!-~]{1,128}$/.test(key ?? '')) throw commonRefusals.idempotencyKeyRequired();
  return key;
}

async function sendFile(response: Response, file: FileReply): Promise<void> {
  if (file.filename) response.attachment(file.filename);
  response.setHeader('Content-Type', file.contentType);
  response.setHeader(
    'Cache-Control',
    file.isImmutable ? 'public, max-age=31536000, immutable' : 'no-store'
  );
  if (file.content instanceof Readable) await pipeline(file.content, response);
  else response.end(file.content);
}

/** Adapts a route to Express: access rule, then validation, then the handler. */
export function createRequestHandler(
  context: Context,
  findSession: FindSession,
  route: Route
): RequestHandler {
  const { endpoint } = route;
  const readBody = createBodyReader(endpoint);

  return async (request, response) => {
    const session = await authorizeRequest(context, findSession, endpoint, request);
    const { fields, file, rawBody } = await readBody(request, response);
    const language = getLanguage(request);

    const reply = await route.handle({
      context,
      endpoint,
      session,
      params: parseParams(endpoint, request),
      query: endpoint.query && parseInput(endpoint.query, request.query, language),
      body: parseInput(endpoint.body, fields, language),
      file,
      rawBody,
      headers: request.headers,
      idempotencyKey: readIdempotencyKey(endpoint, request),
      language,
      getClientAddress: () => request.ip ?? '',
    });

    if (endpoint.response === fileSchema) await sendFile(response, reply as FileReply);
    else sendJson(response, 200, reply);
  };
}

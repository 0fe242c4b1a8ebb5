import type { IncomingHttpHeaders } from 'node:http';
import type { Readable } from 'node:stream';

import type { Endpoint, fileSchema, Role } from '@qamariya/contracts/http';
import type { Language } from '@qamariya/contracts/language';
import type { z } from 'zod';

import type { Context } from '../context';

export interface Session {
  id: string;
  userId: string;
  roles: Role[];
  token: string;
  pinVerifier: string;
}

export type FindSession = (context: Context, token: string) => Promise<Session | undefined>;

export interface FileReply {
  contentType: string;
  content: Buffer | string | Readable;
  /** Makes the reply a download. */
  filename?: string;
  /** Lets any cache keep the reply. Every other reply is sent with `no-store`. */
  isImmutable?: boolean;
}

/** A request that has passed the access rule and the schemas of its endpoint. */
export interface RouteRequest<E extends Endpoint> {
  context: Context;
  endpoint: Endpoint;
  session: E['access'] extends Role ? Session : Session | undefined;
  params: z.output<E['params']>;
  query: z.output<E['query']>;
  body: z.output<E['body']>;
  file: E extends { upload: object } ? Buffer : Buffer | undefined;
  /** The unparsed JSON body, for signature checks. */
  rawBody: Buffer | undefined;
  headers: IncomingHttpHeaders;
  idempotencyKey: string | undefined;
  language: Language;
  getClientAddress(): string;
}

export type RouteReply<E extends Endpoint> = E['response'] extends typeof fileSchema
  ? FileReply
  : z.output<E['response']>;

export interface Route {
  endpoint: Endpoint;
  handle(request: RouteRequest<Endpoint>): unknown;
}

export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handle: NoInfer<(request: RouteRequest<E>) => Promise<RouteReply<E>> | RouteReply<E>>
): Route {
  return { endpoint, handle: handle as Route['handle'] };
}

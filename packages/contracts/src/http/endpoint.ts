import { z } from 'zod';

export const ROLES = ['subscriber', 'trader', 'courier', 'advertiser', 'operator'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = (typeof ROLES)[number];

/**
 * Who may call an endpoint. Every account holds `subscriber`, so that role means "signed in".
 * `public` ignores the session, `optional` reads it when present, and `partner` is authenticated
 * by a request signature.
 */
export type Access = 'public' | 'optional' | 'partner' | Role;

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** Set on calls that move money: they take an `Idempotency-Key` header. */
  idempotency?: 'required' | 'optional';
  /** Set on multipart calls. The file is the `file` part and `body` describes the text parts. */
  upload?: { maxBytes: number };
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

/** The JSON form of a schema, as a client sends or receives it. */
export type Wire<Schema> = z.input<Schema>;

type InputPart<E, Key extends string> =
  E extends Record<Key, infer Schema>
    ? object extends Wire<Schema>
      ? Partial<Record<Key, Wire<Schema>>>
      : Record<Key, Wire<Schema>>
    : Partial<Record<Key, never>>;

export type EndpointInput<E extends Endpoint> = InputPart<E, 'params'> &
  InputPart<E, 'query'> &
  InputPart<E, 'body'>;

export type EndpointReply<E extends Endpoint> = Wire<E['response']>;

/** Lower-cased, so that comparing ids in TypeScript agrees with PostgreSQL. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const emptySchema = z.object({});

/** The `response` of an endpoint that replies with a file instead of JSON. */
export const fileSchema = z.custom<ArrayBuffer>();

/** Substitutes `params` for the `:name` segments of `path`. */
export function buildPath(path: string, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(String(params[name]))
  );
}

import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';

import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointReply,
  fileSchema,
  type RefusalBody,
} from '@qamariya/contracts/http';
import type { Language } from '@qamariya/contracts/language';
import { Agent, FormData, request } from 'undici';

/** The global dispatcher may be that of Node's own undici, which hangs on this package's `FormData`. */
const dispatcher = new Agent();

export type CallOptions<E extends Endpoint> = EndpointInput<E> & {
  file?: Uint8Array;
  /** Defaults to a new key for each call. */
  idempotencyKey?: string;
  language?: Language;
};

/** Calls an endpoint over HTTP. Rejects with `ApiRefusal` unless the status is 2xx. */
export type CallEndpoint = <E extends Endpoint>(
  endpoint: E,
  options?: CallOptions<E>
) => Promise<EndpointReply<E>>;

export class ApiRefusal extends Error {
  readonly code: string;
  readonly details: RefusalBody['details'];

  constructor(
    readonly status: number,
    { code, message, details }: RefusalBody
  ) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

function listDefinedFields(fields: unknown): [string, string][] {
  return Object.entries(fields ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
}

function encodeBody(body: unknown, file: Uint8Array | undefined): FormData | string | undefined {
  if (!file) return JSON.stringify(body);
  const form = new FormData();
  for (const [name, value] of listDefinedFields(body)) form.append(name, value);
  form.append('file', new Blob([new Uint8Array(file)]), 'upload');
  return form;
}

/** Throws when `reply` lacks a declared field or leaks an undeclared one. */
function assertMatchesContract(endpoint: Endpoint, reply: unknown): void {
  const declaredReply: unknown = JSON.parse(JSON.stringify(endpoint.response.parse(reply)));
  deepStrictEqual(reply, declaredReply);
}

export function createApiClient(
  baseUrl: string,
  token?: string,
  extraHeaders?: Record<string, string>
): CallEndpoint {
  return async <E extends Endpoint>(endpoint: E, options?: CallOptions<E>) => {
    const { params, query, body } = (options ?? {}) as Record<
      'params' | 'query' | 'body',
      Record<string, unknown> | undefined
    >;
    const url = `${baseUrl}${buildPath(endpoint.path, params)}?${new URLSearchParams(listDefinedFields(query)).toString()}`;
    // `request` needs a fraction of the CPU time of `fetch`.
    const response = await request(url, {
      dispatcher,
      method: endpoint.method,
      headers: {
        ...extraHeaders,
        ...(body !== undefined && !options?.file && { 'Content-Type': 'application/json' }),
        'Accept-Language': options?.language ?? 'en',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(endpoint.idempotency && { 'Idempotency-Key': options?.idempotencyKey ?? randomUUID() }),
      },
      body: encodeBody(body, options?.file),
    });

    if (response.statusCode >= 300)
      throw new ApiRefusal(response.statusCode, (await response.body.json()) as RefusalBody);
    if (endpoint.response === fileSchema)
      return (await response.body.arrayBuffer()) as EndpointReply<E>;
    const reply = await response.body.json();
    assertMatchesContract(endpoint, reply);
    return reply as EndpointReply<E>;
  };
}

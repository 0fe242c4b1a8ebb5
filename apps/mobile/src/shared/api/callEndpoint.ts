import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointReply,
  fileSchema,
  refusalSchema,
} from '@qamariya/contracts/http';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { getLanguage } from '~/shared/i18n';
import { clearSession, useSessionStore } from '~/shared/session';

import { ApiError } from './ApiError';
import { API_URL } from './apiUrl';
import { appendFile } from './appendFile';
import type { UploadFile } from './types';

const TIMEOUT_MS = 20_000;
/** One megabyte takes 20 seconds at 400 kbit/s, so files get longer. */
const FILE_TIMEOUT_MS = 300_000;

type Fields = Record<string, unknown>;

interface TransportOptions {
  idempotencyKey?: string;
  file?: UploadFile;
  /** Receives upload progress from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type CallOptions<E extends Endpoint> = EndpointInput<E> & TransportOptions;

export function buildEndpointUrl(endpoint: Pick<Endpoint, 'path'>, params?: Fields): string {
  return API_URL + buildPath(endpoint.path, params);
}

export function getAuthHeaders(): Record<string, string> {
  const { token } = useSessionStore.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

async function buildForm(file: UploadFile, fields: Fields = {}): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  await appendFile(form, file);
  return form;
}

async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  try {
    const response = await axios.request<unknown>({ ...config, validateStatus: null });
    // 502 to 504 come from a proxy that cannot reach the server.
    onlineManager.setOnline(response.status < 502);
    return response;
  } catch {
    onlineManager.setOnline(false);
    throw new ApiError();
  }
}

function createError({ status, data, config }: AxiosResponse<unknown>): ApiError {
  if (status >= 500) return new ApiError(undefined, status);
  const body: unknown =
    config.responseType === 'arraybuffer'
      ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer))
      : data;
  return new ApiError(refusalSchema.safeParse(body).data);
}

/** Calls a declared endpoint. Rejects with `ApiError`. */
export async function callEndpoint<E extends Endpoint>(
  endpoint: E,
  options?: CallOptions<E>
): Promise<EndpointReply<E>> {
  const { params, query, body, file, idempotencyKey, onProgress } = (options ??
    {}) as TransportOptions & Partial<Record<'params' | 'query' | 'body', Fields>>;
  const isDownload = endpoint.response === fileSchema;
  const { token } = useSessionStore.getState();

  const response = await sendRequest({
    method: endpoint.method,
    url: buildEndpointUrl(endpoint, params),
    params: query,
    data: file ? await buildForm(file, body) : body,
    headers: {
      ...getAuthHeaders(),
      'Accept-Language': getLanguage(),
      'Idempotency-Key': idempotencyKey,
      ...(file && { 'Content-Type': 'multipart/form-data' }),
    },
    responseType: isDownload ? 'arraybuffer' : 'json',
    // A reply that is not JSON, such as a captive portal's page, is a failed call.
    transitional: { silentJSONParsing: false },
    timeout: file || isDownload ? FILE_TIMEOUT_MS : TIMEOUT_MS,
    onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
  });

  if (response.status === 401 && token === useSessionStore.getState().token) clearSession();
  if (response.status >= 400) throw createError(response);
  return response.data as EndpointReply<E>;
}

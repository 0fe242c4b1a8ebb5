import { fork } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { buildPath } from '@qamariya/contracts/http';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { FormData, Pool } from 'undici';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { drawIdCard } from '#test';

import { buildSampleRequest, endpoints } from './sample-input';

const HEAP_LIMIT_MB = 200;
const CONNECTION_COUNT = 16;
const SESSION_NAMES = { subscriber: 'regular', optional: 'regular' };

const DEEPLY_NESTED_JSON = '['.repeat(20_000) + ']'.repeat(20_000);
/** JSON texts that no field accepts. */
const INVALID_JSON_VALUES = [
  '"a\\u0000b"',
  '"a\\ud800b"',
  '1e300',
  '-9007199254740993',
  `"${'9'.repeat(20_000)}"`,
  '[[{"a":1}]]',
  DEEPLY_NESTED_JSON,
];
/** JSON texts that only some fields accept. */
const BOUNDARY_JSON_VALUES = [
  'null',
  '""',
  '0',
  '-1',
  '2147483648',
  '9007199254740991',
  '"0000-01-01"',
  '"9999-12-31T23:59:59Z"',
  `"%_\\\\'&|!:*("`,
  '[]',
  '{}',
];
const QUERY_VALUES = [
  '%00',
  '%ED%A0%80',
  '',
  '-1',
  '1e300',
  '9007199254740991',
  '0000-01-01',
  '%25_%5C%27%26%7C!%3A*(',
  'W10',
  'a'.repeat(5000),
];

let serverProcess;
let sample;
let connectionPool;
let invalidFiles;

beforeAll(async () => {
  serverProcess = fork('test/harness/sample-server.ts', {
    execArgv: ['--import', 'tsx', `--max-old-space-size=${HEAP_LIMIT_MB}`],
  });
  [sample] = await once(serverProcess, 'message');
  connectionPool = new Pool(sample.url, { connections: CONNECTION_COUNT });
  invalidFiles = [
    Buffer.alloc(0),
    randomBytes(2000),
    (await drawIdCard('1')).subarray(0, 900),
    await sharp({ create: { width: 9000, height: 9000, channels: 3, background: 'white' } })
      .png()
      .toBuffer(),
    zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(100_000_000) }),
  ];
});

afterAll(async () => {
  await connectionPool.close();
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

async function sendRawRequest(endpoint, { params, query, body: sampleBody }, overrides) {
  const {
    path = buildPath(endpoint.path, params),
    search = new URLSearchParams(query),
    body = JSON.stringify(sampleBody),
  } = overrides;
  const response = await connectionPool.request({
    path: `${path}?${search}`,
    method: endpoint.method,
    headers: {
      Authorization: `Bearer ${sample.sessions[SESSION_NAMES[endpoint.access] ?? endpoint.access]?.token}`,
      'Idempotency-Key': randomUUID(),
      ...(typeof body === 'string' && { 'Content-Type': 'application/json' }),
    },
    body,
  });
  await response.body.arrayBuffer();
  return { status: response.statusCode, overrides };
}

/** Sends the requests and returns those whose status is below `minStatus` or is a 5xx. */
async function listUnexpectedReplies(endpoint, requests, minStatus) {
  const sampleRequest = buildSampleRequest(endpoint);
  const replies = await Promise.all(
    requests.map((overrides) => sendRawRequest(endpoint, sampleRequest, overrides))
  );
  return replies
    .filter(({ status }) => status < minStatus || status >= 500)
    .slice(0, 3)
    .map((reply) => JSON.stringify(reply).slice(0, 400));
}

/** Lists copies of `value` in which one leaf at a time is replaced by `marker`. */
function listMarkedCopies(value, marker) {
  if (typeof value !== 'object' || value === null) return [marker];
  return Object.entries(value).flatMap(([key, child]) =>
    listMarkedCopies(child, marker).map((copy) =>
      Object.assign(structuredClone(value), { [key]: copy })
    )
  );
}

function listBodyVariants(endpoint, jsonValues) {
  const marker = randomUUID();
  const { body } = buildSampleRequest(endpoint, { includesOptional: true });
  return listMarkedCopies(body, marker).flatMap((copy) =>
    jsonValues.map((json) => ({ body: JSON.stringify(copy).replace(`"${marker}"`, () => json) }))
  );
}

describe.each(endpoints.filter(({ body, upload }) => body && !upload))(
  'the body of $method $path',
  (endpoint) => {
    it('is refused when malformed, oversized or deeply nested', async () => {
      const requests = ['{', '"text"', DEEPLY_NESTED_JSON, `{"a":"${'a'.repeat(200_000)}"}`].map(
        (body) => ({ body })
      );
      expect(await listUnexpectedReplies(endpoint, requests, 400)).toEqual([]);
    });

    it('is refused when any field is invalid', async () => {
      expect(
        await listUnexpectedReplies(endpoint, listBodyVariants(endpoint, INVALID_JSON_VALUES), 400)
      ).toEqual([]);
    });

    it('causes no server error with boundary values', async () => {
      expect(
        await listUnexpectedReplies(
          endpoint,
          [{}, ...listBodyVariants(endpoint, BOUNDARY_JSON_VALUES)],
          200
        )
      ).toEqual([]);
    });
  }
);

it.each(endpoints.filter(({ query }) => query))(
  'the query of $method $path causes no server error',
  async (endpoint) => {
    const requests = Object.keys(endpoint.query.shape).flatMap((name) => {
      const otherFields = new URLSearchParams(buildSampleRequest(endpoint).query);
      otherFields.delete(name);
      return [...QUERY_VALUES, `a&${name}=b`].map((value) => ({
        search: `${name}=${value}&${otherFields}`,
      }));
    });
    expect(await listUnexpectedReplies(endpoint, requests, 200)).toEqual([]);
  }
);

it.each(endpoints.filter(({ params }) => params))(
  'an invalid parameter of $method $path is refused',
  async (endpoint) => {
    const requests = ['%00', '%E0%A4%A', 'a'.repeat(5000)].map((value) => ({
      path: endpoint.path.replace(/:\w+/g, value),
    }));
    expect(await listUnexpectedReplies(endpoint, requests, 400)).toEqual([]);
  }
);

it.each(endpoints.filter(({ upload }) => upload))(
  'a broken or oversized file sent to $path is refused',
  async (endpoint) => {
    const requests = [...invalidFiles, Buffer.alloc(endpoint.upload.maxBytes + 1)].map(
      (content) => {
        const body = new FormData();
        for (const [name, value] of Object.entries(buildSampleRequest(endpoint).body ?? {}))
          body.append(name, value);
        body.append('file', new Blob([content]), 'upload');
        return { body, byteCount: content.length };
      }
    );
    expect(await listUnexpectedReplies(endpoint, requests, 400)).toEqual([]);
  }
);

import { Readable } from 'node:stream';

/** Compression is slow on small chunks. */
const MIN_CHUNK_LENGTH = 32_768;

type List = Iterable<unknown> | AsyncIterable<unknown>;

function isList(value: object): value is List {
  return Array.isArray(value) || Symbol.asyncIterator in value;
}

function formatValue(value: unknown, indent: string): string {
  return JSON.stringify(value ?? null, null, 2).replaceAll('\n', `\n${indent}`);
}

async function* serializeList(items: List, indent: string): AsyncGenerator<string> {
  let chunk = '[';
  let separator = '';
  for await (const item of items) {
    chunk += `${separator}\n${indent}  ${formatValue(item, `${indent}  `)}`;
    separator = ',';
    if (chunk.length >= MIN_CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield separator === '' ? '[]' : `${chunk}\n${indent}]`;
}

async function* serializeValue(value: unknown, indent: string): AsyncGenerator<string> {
  if (typeof value !== 'object' || value === null || 'toJSON' in value) {
    yield formatValue(value, indent);
  } else if (isList(value)) {
    yield* serializeList(value, indent);
  } else {
    yield '{';
    for (const [index, [name, field]] of Object.entries(value).entries()) {
      yield `${index === 0 ? '' : ','}\n${indent}  ${JSON.stringify(name)}: `;
      yield* serializeValue(field, `${indent}  `);
    }
    yield `\n${indent}}`;
  }
}

/** Streams `value` as indented JSON. An async iterable, also in an object, becomes an array. */
export function streamJson(value: unknown): Readable {
  return Readable.from(serializeValue(value, ''), { objectMode: false });
}

import { randomUUID } from 'node:crypto';

import { features } from '@qamariya/server';
import { z } from 'zod';

import { computePinDigest } from '../../dev/server/accounts';
import { TEST_PIN } from '../../dev/server/test-accounts';

export const endpoints = features
  .flatMap((feature) => feature.routes ?? [])
  .map((route) => route.endpoint);

/** Values for fields whose rules are refinements, which JSON Schema cannot express. */
const STRINGS_BY_FIELD_NAME = [
  [/pinDigest$/i, computePinDigest(TEST_PIN)],
  [/phone$/i, '+967771234567'],
  [/country|countries|nationality|residence/i, 'YE'],
  [/^code$/, '123456'],
  [/handoverCode/, '1234'],
  [/trackingCode/, 'H8N3RW45PB'],
  [/accountNo|number$/i, '771234567'],
];

function buildString(schema, name) {
  const stringsByFormat = {
    uuid: randomUUID(),
    date: '2001-02-03',
    'date-time': new Date().toISOString(),
  };
  return (
    stringsByFormat[schema.format] ??
    STRINGS_BY_FIELD_NAME.find(([pattern]) => pattern.test(name))?.[1] ??
    'Salem Ahmed'
  );
}

function buildValue(schema, name, includesOptional) {
  const [variant] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  if (variant)
    return buildValue(
      { type: schema.type, format: schema.format, ...variant },
      name,
      includesOptional
    );
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;

  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(
            ([key]) => key !== 'cursor' && (includesOptional || schema.required?.includes(key))
          )
          .map(([key, property]) => [key, buildValue(property, key, includesOptional)])
      );
    case 'array':
      return [buildValue(schema.items, name, includesOptional)];
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      return buildString(schema, name);
  }
}

/** Builds a well-formed value for a zod schema. Its ids refer to no record. */
function buildSampleInput(schema, { includesOptional = false } = {}) {
  return (
    schema &&
    buildValue(
      z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
      '',
      includesOptional
    )
  );
}

export function buildSampleRequest(endpoint, options) {
  return Object.fromEntries(
    ['params', 'query', 'body'].map((part) => [part, buildSampleInput(endpoint[part], options)])
  );
}

/** Resolves with the HTTP status of a call made through the typed client. */
export function getStatus(call) {
  return call.then(
    () => 200,
    (error) => error.status ?? Promise.reject(error)
  );
}

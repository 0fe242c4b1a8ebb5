import { describe, expect, it } from 'vitest';

import { readConfig } from './config';

const validEnvironment = {
  DATABASE_URL: 'postgres://localhost/qamariya',
  PIN_PEPPER: 'p'.repeat(32),
  ENCRYPTION_KEYS: `${'a'.repeat(32)}, ${'b'.repeat(32)}`,
  KANNEL_URL: 'http://localhost:13013/cgi-bin/sendsms?username=u&password=p',
  TLS_PROXIES: 'loopback',
  FILE_DIRECTORY: 'files',
};

describe('readConfig', () => {
  it('splits a list', () => {
    expect(readConfig(validEnvironment).ENCRYPTION_KEYS).toEqual(['a'.repeat(32), 'b'.repeat(32)]);
  });

  it.each(Object.keys(validEnvironment))('names %s when it is missing', (name) => {
    expect(() => readConfig({ ...validEnvironment, [name]: '' })).toThrow(name);
  });

  it('does not print a rejected secret', () => {
    expect(() => readConfig({ ...validEnvironment, PIN_PEPPER: 'short-secret' })).toThrow(
      /^Invalid configuration:\n {2}PIN_PEPPER must have at least 32 characters$/
    );
  });
});

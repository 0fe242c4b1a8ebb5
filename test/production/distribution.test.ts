import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { startDistribution } from './distribution';
import { setUpProduction } from './fixtures';

const production = setUpProduction();

describe('the dist directory', () => {
  it('holds no development secret or test account', async () => {
    const scriptNames = (await readdir('dist', { recursive: true })).filter((name) =>
      name.endsWith('.js')
    );
    const scripts = await Promise.all(
      scriptNames.map((name) => readFile(join('dist', name), 'utf8'))
    );
    expect(
      scriptNames.filter((_name, index) =>
        /development-only|\+96777000000|\/dev\/sms/.test(scripts[index])
      )
    ).toEqual([]);
  });

  it('serves the web app over TLS with its security headers', async () => {
    const { origin, openPage } = await startDistribution(production);
    const response = await (await openPage()).goto(origin);

    expect(response.headers()).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age'),
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
  });
});

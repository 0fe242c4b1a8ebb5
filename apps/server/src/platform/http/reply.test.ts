import { expect, it } from 'vitest';

import { setUpTestServer } from '#test';

const server = setUpTestServer();

function fetchLongReply(acceptEncoding) {
  return fetch(`${server.url}/branches`, { headers: { 'Accept-Encoding': acceptEncoding } });
}

it('compresses a long reply only for a client that accepts gzip', async () => {
  const compressedReply = await fetchLongReply('gzip');
  const plainReply = await fetchLongReply('identity');

  expect(compressedReply.headers.get('Content-Encoding')).toBe('gzip');
  expect(plainReply.headers.get('Content-Encoding')).toBeNull();
  expect(await compressedReply.json()).toEqual(await plainReply.json());
});

import { addressEndpoints, MAX_SAVED_ADDRESSES } from '@qamariya/contracts/orders';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  countOutcomes,
  createAccount,
  runConcurrently,
  setUpTestServer,
  TEST_ADDRESS,
} from '#test';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createAccount(server);
});

const saveAddress = (overrides) =>
  user.call(addressEndpoints.create, { body: { ...TEST_ADDRESS, ...overrides } });

async function listDistricts() {
  return (await user.call(addressEndpoints.list)).items.map((address) => address.district);
}

describe('saved addresses', () => {
  it('normalizes a phone typed in Arabic digits', async () => {
    expect(await saveAddress({ phone: '٧٧١ ٢٣٤ ٥٦٧' })).toMatchObject({ phone: '+967771234567' });
  });

  it('keeps the first address as the default', async () => {
    await saveAddress({ district: 'A' });
    await saveAddress({ district: 'B' });
    expect(await listDistricts()).toEqual(['A', 'B']);
  });

  it('keeps one default when another address becomes the default', async () => {
    await saveAddress({ district: 'A' });
    const address = await saveAddress({ district: 'B' });
    await user.call(addressEndpoints.update, {
      params: address,
      body: { ...address, isDefault: true },
    });
    expect((await user.call(addressEndpoints.list)).items).toMatchObject([
      { district: 'B', isDefault: true },
      { district: 'A', isDefault: false },
    ]);
  });

  it('keeps one copy of an address that is sent twice', async () => {
    await Promise.all([saveAddress(), saveAddress()]);
    expect(await listDistricts()).toHaveLength(1);
  });

  it('deletes an address', async () => {
    await user.call(addressEndpoints.remove, { params: await saveAddress() });
    expect(await listDistricts()).toEqual([]);
  });

  it('holds the limit under concurrent saves', async () => {
    const saves = runConcurrently(MAX_SAVED_ADDRESSES + 2, (index) =>
      saveAddress({ district: `District ${index}` })
    );
    expect(await countOutcomes(saves)).toEqual({ ok: MAX_SAVED_ADDRESSES, too_many_addresses: 2 });
  });

  it('lets no other user edit or delete an address', async () => {
    const params = await saveAddress();
    const otherUser = await createAccount(server);
    const attempts = [
      otherUser.call(addressEndpoints.update, { params, body: TEST_ADDRESS }),
      otherUser.call(addressEndpoints.remove, { params }),
    ];
    expect(await countOutcomes(attempts)).toEqual({ not_found: 2 });
  });
});

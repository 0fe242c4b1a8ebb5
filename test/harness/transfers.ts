import { transferEndpoints } from '@qamariya/contracts/transfers';

export function sendTransfer(
  { call, pinDigest },
  { phone },
  { idempotencyKey, ...overrides } = {}
) {
  return call(transferEndpoints.create, {
    body: { phone, amount: 100, currency: 'YER', pinDigest, ...overrides },
    idempotencyKey,
  });
}

import { buildPath, type Endpoint } from '@qamariya/contracts/http';
import { router } from 'expo-router';
import { z } from 'zod';

import { callEndpoint, refreshQueries } from '~/shared/api';

import { deletePayment, type SavedPayment } from './pendingPayments';
import { requestPin } from './pinPrompt';

/** The success callbacks of the screens that are still mounted, by idempotency key. */
export const successHandlers = new Map<string, (reply: unknown) => void>();

export function sendPayment(
  { key, method, path, body }: SavedPayment,
  pinDigest?: string
): Promise<unknown> {
  const endpoint = {
    method,
    path,
    summary: '',
    access: 'subscriber',
    body: z.unknown(),
    response: z.unknown(),
  } satisfies Endpoint;
  return callEndpoint(endpoint, { body: { ...body, pinDigest }, idempotencyKey: key });
}

/** Calls `send`, through the PIN sheet when the payment needs one. */
export function authorizePayment(
  payment: SavedPayment,
  send: (pinDigest?: string) => Promise<unknown>
): Promise<unknown> {
  return payment.requiresPin ? requestPin(payment, send) : send();
}

export function getReceiptPath(payment: SavedPayment, reply: unknown): string {
  return buildPath(payment.receiptPath, reply as Record<string, unknown>);
}

export async function completePayment(payment: SavedPayment, reply: unknown): Promise<void> {
  await deletePayment(payment);
  const handleSuccess = successHandlers.get(payment.key);
  if (handleSuccess) handleSuccess(reply);
  else router.push(getReceiptPath(payment, reply));
  void refreshQueries();
}

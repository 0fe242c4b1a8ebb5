import type { IncomingHttpHeaders } from 'node:http';

import {
  type OutgoingMessage,
  partnerRefusals,
  type PartnerReply,
  partnerReplySchema,
} from '@qamariya/contracts/partners';
import { SECOND_MS } from '@qamariya/contracts/time';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';

import { createId, type Keyring, systemClock } from '#platform';

import type { PartnerRow } from './partners';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_REPLY_BYTES = 100_000;
const MESSAGE_ID = /^[!-~]{1,128}$/;

function createSigner(keyring: Keyring, encryptedSecret: Buffer): Webhook {
  return new Webhook(keyring.decrypt(encryptedSecret).toString());
}

async function readReply(body: AsyncIterable<Uint8Array>): Promise<PartnerReply> {
  let bytes = Buffer.alloc(0);
  for await (const chunk of body) {
    bytes = Buffer.concat([bytes, chunk]);
    if (bytes.length > MAX_REPLY_BYTES)
      throw new Error(`Partner reply exceeds ${MAX_REPLY_BYTES} bytes`);
  }
  return partnerReplySchema.parse(JSON.parse(bytes.toString()));
}

/** Sends a signed message. Rejects on a timeout, a status other than 2xx or an unreadable reply. */
export async function sendPartnerMessage(
  keyring: Keyring,
  { id, apiUrl, encryptedSecret }: PartnerRow,
  message: OutgoingMessage
): Promise<PartnerReply> {
  if (apiUrl === null || encryptedSecret === null) throw new Error(`Partner ${id} has no apiUrl`);

  const messageId = createId();
  // Receivers compare the timestamp with real time, so it does not come from the injected clock.
  const timestamp = systemClock.now();
  const body = JSON.stringify(message);
  const response = await fetch(apiUrl, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(timestamp.getTime() / SECOND_MS)),
      'webhook-signature': createSigner(keyring, encryptedSecret).sign(messageId, timestamp, body),
    },
    body,
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok && response.body) return readReply(response.body);

  await response.body?.cancel();
  throw new Error(`Partner ${id} answered ${message.type} with HTTP status ${response.status}`);
}

/** Verifies that `partner` signed the request, and returns the message id. */
export function verifyPartnerSignature(
  keyring: Keyring,
  { encryptedSecret }: PartnerRow,
  { rawBody, headers }: { rawBody: Buffer; headers: IncomingHttpHeaders }
): string {
  const messageId = String(headers['webhook-id']);
  if (encryptedSecret === null || !MESSAGE_ID.test(messageId))
    throw partnerRefusals.invalidSignature();
  try {
    createSigner(keyring, encryptedSecret).verify(rawBody, headers as Record<string, string>, {
      jsonParse: false,
    });
  } catch (error) {
    throw error instanceof WebhookVerificationError ? partnerRefusals.invalidSignature() : error;
  }
  return messageId;
}

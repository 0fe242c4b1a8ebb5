import { randomUUID } from 'node:crypto';

import {
  buildPath,
  type EndpointReply,
  type RefusalBody,
  type Wire,
} from '@qamariya/contracts/http';
import { partnerMessageEndpoint } from '@qamariya/contracts/partner-network';
import type { OutgoingMessage, PartnerReply, PartnerReport } from '@qamariya/contracts/partners';
import { SECOND_MS } from '@qamariya/contracts/time';
import { generateCode } from '@qamariya/server/platform';
import { Webhook } from 'standardwebhooks';

import { ApiRefusal } from '../api-client';

export const FAKE_PARTNER_SECRET = `whsec_${btoa('development-only-partner-secret')}`;

type MessageReply = EndpointReply<typeof partnerMessageEndpoint>;

interface HeldRemittance extends PartnerReport {
  id: string;
  description: string;
}

interface SigningOptions {
  messageId?: string;
  secret?: string;
  timestamp?: Date;
}

/** The other end of the partner protocol. It keeps its remittances in memory. */
export class FakePartner {
  /** `down` answers 503 and does nothing. `garbled` does the work and answers with HTML. */
  mode: 'up' | 'down' | 'garbled' = 'up';
  /** The server's address and its id for this partner. Both are set at each start. */
  serverUrl = '';
  id = '';
  readonly remittances = new Map<string, HeldRemittance>();

  answerMessage(message: OutgoingMessage): PartnerReply {
    const { id } = message;
    const known = this.remittances.get(id);
    if (message.type === 'remittance.create' && !known) {
      const description = `${message.amount} ${message.currency} for ${message.receiverName}`;
      this.remittances.set(id, {
        id,
        description,
        status: 'sent',
        reference: `GB${generateCode(8)}`,
      });
    }
    if (message.type === 'remittance.cancel' && known?.status !== 'paid') {
      this.remittances.set(id, { id, description: '', ...known, status: 'cancelled' });
    }
    return this.remittances.get(id) ?? { status: 'unknown' };
  }

  /** Changes a status without a callback, so that only polling finds it. */
  setStatus(id: string, status: PartnerReport['status']): void {
    this.remittances.set(id, { id, description: '', ...this.remittances.get(id), status });
  }

  /** Changes a status and sends the callback. */
  reportStatus(id: string, status: PartnerReport['status']): Promise<MessageReply> {
    this.setStatus(id, status);
    return this.sendMessage({ type: 'remittance.updated', id, status });
  }

  async sendMessage(
    message: Wire<typeof partnerMessageEndpoint.body>,
    {
      messageId = randomUUID(),
      secret = FAKE_PARTNER_SECRET,
      timestamp = new Date(),
    }: SigningOptions = {}
  ): Promise<MessageReply> {
    const body = JSON.stringify(message);
    const response = await fetch(
      this.serverUrl + buildPath(partnerMessageEndpoint.path, { id: this.id }),
      {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'Webhook-Id': messageId,
          'Webhook-Timestamp': String(Math.floor(timestamp.getTime() / SECOND_MS)),
          'Webhook-Signature': new Webhook(secret).sign(messageId, timestamp, body),
        },
        body,
      }
    );
    if (!response.ok) throw new ApiRefusal(response.status, (await response.json()) as RefusalBody);
    return (await response.json()) as MessageReply;
  }
}

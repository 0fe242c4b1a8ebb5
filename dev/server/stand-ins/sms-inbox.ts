import type { SmsSender } from '@qamariya/server/platform';

const MAX_MESSAGE_COUNT = 5000;

export interface InboxMessage {
  phone: string;
  text: string;
}

/** Keeps the latest messages in memory instead of sending them. */
export class SmsInbox implements SmsSender {
  private readonly messages: InboxMessage[] = [];

  send(message: InboxMessage): Promise<void> {
    if (this.messages.push(message) > MAX_MESSAGE_COUNT) this.messages.shift();
    return Promise.resolve();
  }

  /** Lists messages newest first, optionally only those sent to `phone`. */
  listMessages(phone?: string): InboxMessage[] {
    return this.messages.filter((message) => !phone || message.phone === phone).reverse();
  }
}

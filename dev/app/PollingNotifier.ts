import { type InboxNotice, noticeEndpoints, type NoticeKind } from '@qamariya/contracts/notices';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { callEndpoint } from '~/shared/api';
import type { Notifier, PushMessage } from '~/shared/notifier';

const POLL_INTERVAL_MS = 5000;

/** The inbox holds one notice of these kinds for each status change of an order or a remittance. */
const RAISED_KINDS: readonly NoticeKind[] = ['order', 'remittance'];

/** Stands in for a push service by polling for status changes of orders and remittances. */
export class PollingNotifier implements Notifier {
  /** The time of the newest notice seen. Undefined until the first poll for the user succeeds. */
  private newestCreatedAt: string | undefined;

  async register(): Promise<void> {
    this.newestCreatedAt = undefined;
    await this.fetchStatusChanges();
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    const timer = setInterval(() => {
      if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
      this.fetchStatusChanges().then(
        (notices) => notices.forEach(handler),
        () => undefined
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  /** Returns the changes since the previous poll, oldest first. The first poll returns none. */
  private async fetchStatusChanges(): Promise<InboxNotice[]> {
    const { items } = await callEndpoint(noticeEndpoints.list);
    const previousCreatedAt = this.newestCreatedAt;
    this.newestCreatedAt = items[0]?.createdAt ?? '';
    if (previousCreatedAt === undefined) return [];
    return items
      .filter(({ kind, createdAt }) => RAISED_KINDS.includes(kind) && createdAt > previousCreatedAt)
      .reverse();
  }
}

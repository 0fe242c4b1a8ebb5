import type { LocalizedText } from '@qamariya/contracts/language';
import type { NoticeKind } from '@qamariya/contracts/notices';

import { createId, type Transaction } from '#platform';
import { notices } from '#schema/notices';

interface Notice {
  userId: string;
  kind: NoticeKind;
  text: LocalizedText;
  /** The app route that the notice opens. */
  path: string;
  /** Another user whose personal data is in `text`. Erasing that user deletes the notice. */
  mentionedUserId?: string | null;
}

export function sendNotice(tx: Transaction, notice: Notice): void {
  tx.deferInsert(notices, [{ id: createId(), createdAt: tx.now, ...notice }]);
}

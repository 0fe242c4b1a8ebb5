import type { Wire } from '@qamariya/contracts/http';
import type { QueueCase, QueueContract } from '@qamariya/contracts/queues';
import type { ReactNode } from 'react';
import type { z } from 'zod';

export type DetailedCase<Details extends z.ZodType> = QueueCase & { details: Wire<Details> };

export interface CasePresentation<Details extends z.ZodType> {
  queue: QueueContract<Details>;
  /** Renders what the operator judges. Call `onDecided` after a decision made outside the footer. */
  renderDetails: (reviewCase: DetailedCase<Details>, onDecided: () => void) => ReactNode;
  /** Renames the footer's buttons for a case. Null hides a button. */
  getActionLabels?: (reviewCase: DetailedCase<Details>) => {
    approve?: string | null;
    reject?: string | null;
    /** The button that submits the reason. */
    confirmRejection?: string;
    /** Makes approving ask for confirmation with this message. */
    approvalWarning?: string;
    isApprovalDestructive?: boolean;
  };
}

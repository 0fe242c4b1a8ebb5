import type { ItemValues, VerificationDraft } from '@qamariya/contracts/verification';

import type { StepPosition } from '~/shared/ui';

export interface ItemStepProps {
  position: StepPosition;
  draft: VerificationDraft;
  /** The mutation that `onSave` starts. */
  action: { error: unknown; isPending: boolean };
  onSave: (values: Partial<ItemValues>) => void;
}

import type { StepPosition } from '~/shared/ui';

import type { SendDraft } from './draft';
import type { Destination, Network } from './networks';

/** What every step of the flow is given. */
export interface SendStepProps {
  position: StepPosition;
  draft: SendDraft;
  destination: Destination;
  network: Network;
  onChange: (changes: Partial<SendDraft>) => void;
  onContinue: () => void;
}

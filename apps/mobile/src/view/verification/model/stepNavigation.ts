import type { VerificationDraft, VerificationItem } from '@qamariya/contracts/verification';

import type { StepPosition } from '~/shared/ui';

/**
 * Returns the back and next handlers for the step of `item`, or for the review when `item` is
 * undefined. `openItem(undefined)` opens the first missing item, or else the review.
 */
export function getStepNavigation(
  { items, missingItems }: VerificationDraft,
  item: VerificationItem | undefined,
  openItem: (item: VerificationItem | undefined) => void
): Pick<StepPosition, 'onBack' | 'onNext'> {
  if (!item) return {};
  if (missingItems.length === 0) return { onBack: () => openItem(undefined) };

  const index = items.indexOf(item);
  return {
    onBack: index > 0 ? () => openItem(items[index - 1]) : undefined,
    onNext: missingItems.includes(item) ? undefined : () => openItem(items[index + 1]),
  };
}

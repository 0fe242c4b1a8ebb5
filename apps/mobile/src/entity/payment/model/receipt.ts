import type { Money } from '@qamariya/contracts/money';

import type { Tone } from '~/shared/theme';

export interface ReceiptRow {
  label: string;
  /** A row with an empty value is left out. */
  value: string | null | undefined;
  /** Shows the value as a badge. */
  tone?: Tone;
}

/** Everything in a receipt is shared, so it must hold nothing that the user would not pass on. */
export interface Receipt extends Money {
  outcome: 'success' | 'pending' | 'failure';
  title: string;
  rows: ReceiptRow[];
}

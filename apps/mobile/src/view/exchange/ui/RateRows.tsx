import type { ExchangeTerms } from '@qamariya/contracts/exchange';
import type { ReactNode } from 'react';

import { useRateRows } from '~/entity/rate';
import { DetailRow, useCommonMessages } from '~/shared/ui';

export function RateRows({ terms }: { terms: ExchangeTerms }): ReactNode {
  const common = useCommonMessages();
  const rows = [...useRateRows(terms), { label: common('fee'), value: common('free') }];
  return rows.map(({ label, value }) => (
    <DetailRow key={label} label={label}>
      {value}
    </DetailRow>
  ));
}

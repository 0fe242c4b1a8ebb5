import { isolateLtr } from '@qamariya/contracts/language';
import { formatBasisPoints } from '@qamariya/contracts/money';
import { COMMISSION_BASIS_POINTS, type Order, sumLines } from '@qamariya/contracts/orders';
import type { ReactNode } from 'react';

import { Amount, Banner, DetailRow } from '~/shared/ui';

import { useOrderMessages } from '../model/messages';

const COMMISSION_RATE = isolateLtr(formatBasisPoints(COMMISSION_BASIS_POINTS));

/** Shows how the goods of an order become the trader's proceeds. */
export function SaleRows({ order: { items, sale, status } }: { order: Order }): ReactNode {
  const t = useOrderMessages();
  if (!sale) return null;

  const rows = [
    { label: t('goods'), amount: sumLines(items) },
    { label: t('commission', { rate: COMMISSION_RATE }), amount: -sale.commission },
    { label: t('debtRepaid'), amount: -sale.debtRepaid },
  ].filter((row) => row.amount !== 0);
  return (
    <>
      {rows.map(({ label, amount }) => (
        <DetailRow key={label} label={label}>
          <Amount amount={amount} variant="small" weight="semibold" />
        </DetailRow>
      ))}
      <DetailRow label={sale.paidAt ? t('proceedsPaid') : t('proceedsDue')} emphasized>
        <Amount amount={sale.proceeds} tone={sale.paidAt ? 'brand' : 'ink'} />
      </DetailRow>
      {status === 'delivered' && !sale.paidAt && (
        <Banner tone="amber" message={t('awaitingCash')} />
      )}
      {sale.refundedShare > 0 && (
        <DetailRow label={t('refundedShare')}>
          <Amount amount={-sale.refundedShare} variant="small" weight="semibold" />
        </DetailRow>
      )}
    </>
  );
}

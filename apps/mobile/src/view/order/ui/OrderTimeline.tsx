import { isolateText } from '@qamariya/contracts/language';
import {
  CANCEL_CAUSE_TEXTS,
  isOrderOpen,
  type Order,
  ORDER_STATUSES,
  type OrderStatus,
} from '@qamariya/contracts/orders';
import type { ReactNode } from 'react';

import { useFormatters, useLanguage } from '~/shared/i18n';
import { Timeline, type TimelineStep } from '~/shared/ui';

import { useStepLabels } from '../model/messages';

const TIME_FIELDS = {
  placed: 'createdAt',
  accepted: 'acceptedAt',
  ready: 'readyAt',
  picked_up: 'pickedUpAt',
  delivered: 'deliveredAt',
  cancelled: 'cancelledAt',
} as const satisfies Record<OrderStatus, keyof Order>;

export function OrderTimeline({
  order,
  isReturning,
}: {
  order: Order;
  isReturning: boolean;
}): ReactNode {
  const t = useStepLabels();
  const language = useLanguage();
  const { formatRecent } = useFormatters();
  const { cancelCause, cancelReason } = order;

  function buildStep(status: OrderStatus): TimelineStep | null {
    const timestamp = order[TIME_FIELDS[status]];
    if (timestamp === null)
      return isOrderOpen(order) && status !== 'cancelled'
        ? { label: t(isReturning ? 'returned' : status), state: 'upcoming' }
        : null;

    const step = { label: t(status), time: formatRecent(timestamp) };
    if (status === 'cancelled' && cancelCause) {
      const cause = CANCEL_CAUSE_TEXTS[cancelCause][language];
      return {
        ...step,
        state: 'failed',
        note: cancelReason ? `${cause}\n${isolateText(cancelReason, language)}` : cause,
      };
    }
    return { ...step, state: status === order.status && isOrderOpen(order) ? 'current' : 'done' };
  }

  return <Timeline steps={ORDER_STATUSES.map(buildStep).filter((step) => step !== null)} />;
}

import type { RemittanceProgress, RemittanceStatus } from '@qamariya/contracts/remittances';

import type { TimelineStep } from '~/shared/ui';

type MilestoneName = RemittanceStatus | 'cancelRequested' | 'expired';

interface Milestone {
  name: MilestoneName;
  state: TimelineStep['state'];
  reachedAt?: string;
}

const UPCOMING_STATUSES: Partial<Record<RemittanceStatus, RemittanceStatus[]>> = {
  created: ['sent', 'available', 'paid'],
  sent: ['available', 'paid'],
  available: ['paid'],
};

/** Lists what has happened to a remittance in time order, followed by what is still to come. */
export function listMilestones(remittance: RemittanceProgress): Milestone[] {
  const { status, refundedAt, refundedBy } = remittance;
  const times: [MilestoneName, string | null][] = [
    ['created', remittance.createdAt],
    ['sent', remittance.sentAt],
    ['available', remittance.availableAt],
    ['cancelRequested', remittance.cancelRequestedAt],
    ['paid', remittance.paidAt],
  ];
  const reached = times
    .flatMap(([name, reachedAt]) =>
      reachedAt === null ? [] : [{ name, reachedAt, state: 'done' as const }]
    )
    .sort((first, second) => Date.parse(first.reachedAt) - Date.parse(second.reachedAt));

  if (refundedAt !== null) {
    return [
      ...reached,
      {
        name: refundedBy === 'system' ? 'expired' : status,
        state: 'failed',
        reachedAt: refundedAt,
      },
    ];
  }
  const upcoming = UPCOMING_STATUSES[status] ?? [];
  return [...reached, ...upcoming.map((name) => ({ name, state: 'upcoming' as const }))];
}

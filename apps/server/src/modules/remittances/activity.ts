import { CLOSED_ACCOUNT_NAME } from '@qamariya/contracts/identity';
import type { Language } from '@qamariya/contracts/language';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { ActivitySource } from '#platform';
import { buildActivityStatus, remittances } from '#schema/remittances';

function selectName(name: SQLWrapper, language: Language): SQL {
  return sql`coalesce(nullif(${name}, ''), ${CLOSED_ACCOUNT_NAME[language]})`;
}

const commonColumns = { table: remittances, id: remittances.id, currency: remittances.currency };

export const activitySources: ActivitySource[] = [
  {
    ...commonColumns,
    kind: 'remittance_sent',
    userId: remittances.senderId,
    createdAt: remittances.createdAt,
    amount: sql`-(${remittances.amount} + ${remittances.fee})`,
    status: buildActivityStatus(remittances.status),
    selectCounterparty: (language) => selectName(remittances.receiverName, language),
  },
  {
    ...commonColumns,
    kind: 'remittance_received',
    userId: remittances.collectorId,
    createdAt: remittances.paidAt,
    amount: remittances.amount,
    selectCounterparty: (language) => selectName(remittances.senderName, language),
  },
];

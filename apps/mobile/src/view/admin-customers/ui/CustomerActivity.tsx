import type { ActivityItem } from '@qamariya/contracts/activity';
import { customerEndpoints } from '@qamariya/contracts/customers';
import { isolateLtr } from '@qamariya/contracts/language';
import { formatReference } from '@qamariya/contracts/text';
import { type ReactNode, useState } from 'react';

import { ActivityRow, useActivityStatusLabels } from '~/entity/activity';
import { useEndpointList } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { PagedList } from '~/shared/query';
import { Amount, DetailRow, EmptyState, Sheet, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** A receipt opens only for its owner, so a row shows its reference in a sheet instead. */
export function CustomerActivity({ id }: { id: string }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const getStatusLabel = useActivityStatusLabels();
  const { formatDateTime } = useFormatters();
  const activity = useEndpointList(customerEndpoints.listActivity, { params: { id } });
  const [selectedItem, setSelectedItem] = useState<ActivityItem>();

  return (
    <>
      <PagedList
        query={activity}
        getKey={(item) => item.kind + item.id}
        renderItem={(item) => <ActivityRow item={item} onPress={() => setSelectedItem(item)} />}
        empty={<EmptyState title={t('noActivity')} />}
      />
      {selectedItem && (
        <Sheet title={t('activityDetails')} onClose={() => setSelectedItem(undefined)}>
          <DetailRow label={common('amount')}>
            <Amount amount={selectedItem.amount} currency={selectedItem.currency} signed />
          </DetailRow>
          <DetailRow label={common('status')}>{getStatusLabel(selectedItem.status)}</DetailRow>
          <DetailRow label={common('date')}>{formatDateTime(selectedItem.createdAt)}</DetailRow>
          <DetailRow label={common('reference')}>
            {isolateLtr(formatReference(selectedItem.refId))}
          </DetailRow>
        </Sheet>
      )}
    </>
  );
}

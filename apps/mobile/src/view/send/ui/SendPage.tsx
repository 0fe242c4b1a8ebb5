import { remittanceEndpoints } from '@qamariya/contracts/remittances';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { QueryView } from '~/shared/query';
import { Screen } from '~/shared/ui';

import { createRepeatDraft, EMPTY_DRAFT } from '../model/draft';
import { useMessages } from '../model/messages';
import { useDestinations } from '../model/networks';
import { useRecentReceivers } from '../model/useRecentReceivers';
import { SendFlow } from './SendFlow';

/** The route's `repeat` parameter is the id of a remittance to send again. */
export function SendPage(): ReactNode {
  const t = useMessages();
  const { repeat: repeatedId = '' } = useLocalSearchParams<{ repeat?: string }>();
  const isRepeating = repeatedId !== '';
  const destinations = useDestinations();
  const repeated = useEndpointQuery(
    remittanceEndpoints.get,
    { params: { id: repeatedId } },
    { enabled: isRepeating }
  );
  // Prefetches for `DestinationStep`.
  useRecentReceivers();

  if (!destinations.data || (isRepeating && !repeated.data)) {
    return (
      <Screen title={t('title')}>
        {destinations.data ? <QueryView query={repeated} /> : <QueryView query={destinations} />}
      </Screen>
    );
  }
  return (
    <SendFlow
      destinations={destinations.data}
      initialDraft={repeated.data ? createRepeatDraft(repeated.data) : EMPTY_DRAFT}
    />
  );
}

import { inboundEndpoints } from '@qamariya/contracts/partner-network';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useEndpointList } from '~/shared/api';
import { goBack, useDebouncedValue } from '~/shared/lib';
import { PagedList } from '~/shared/query';
import { Button, EmptyState, Screen, SearchField, SplitView, useCommonMessages } from '~/shared/ui';
import { QUEUE_PATH } from '~/widget/partner-remittance';

import { useMessages } from '../model/messages';
import { InboundDetail } from './InboundDetail';
import { InboundRow } from './InboundRow';

function selectRemittance(id?: string): void {
  router.setParams({ remittance: id });
}

/** The route's `remittance` parameter selects the open remittance. */
export function InboundListPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const selectedId = useLocalSearchParams<{ remittance?: string }>().remittance;
  const [searchText, setSearchText] = useState('');
  const remittances = useEndpointList(inboundEndpoints.list, {
    query: { q: useDebouncedValue(searchText) },
  });
  const selected = remittances.data?.find(({ id }) => id === selectedId);

  return (
    <SplitView
      hasItems={Boolean(remittances.data?.length)}
      placeholder={t('noSelection')}
      detail={
        selected && (
          <InboundDetail
            key={selected.id}
            remittance={selected}
            onBack={() => selectRemittance()}
          />
        )
      }>
      <Screen
        title={t('inbound')}
        scroll={false}
        onBack={() => goBack(QUEUE_PATH)}
        footer={
          <>
            <Button label={t('record')} onPress={() => router.push(`${QUEUE_PATH}/new`)} />
            <Button
              label={t('importSheet')}
              variant="secondary"
              onPress={() => router.push(`${QUEUE_PATH}/import`)}
            />
          </>
        }>
        <View className="px-5 pb-2">
          <SearchField label={t('search')} value={searchText} onChange={setSearchText} />
        </View>
        <PagedList
          query={remittances}
          getKey={({ id }) => id}
          renderItem={(remittance) => (
            <InboundRow
              remittance={remittance}
              selected={remittance.id === selectedId}
              onPress={() => selectRemittance(remittance.id)}
            />
          )}
          empty={
            searchText ? (
              <EmptyState title={common('noMatches')} />
            ) : (
              <EmptyState title={t('noInbound')} message={t('inboundHint')} />
            )
          }
        />
      </Screen>
    </SplitView>
  );
}

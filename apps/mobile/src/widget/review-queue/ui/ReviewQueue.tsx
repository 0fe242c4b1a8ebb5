import { type QueueContract, queueEndpoints, type QueueQuery } from '@qamariya/contracts/queues';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { z } from 'zod';

import { useEndpointList, useEndpointQuery } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import { useDebouncedValue, useIsWide } from '~/shared/lib';
import { PagedList } from '~/shared/query';
import {
  ChipGroup,
  EmptyState,
  type IconComponent,
  Screen,
  SearchField,
  SplitView,
  useCommonMessages,
} from '~/shared/ui';

import { useMessages } from '../model/messages';
import type { CasePresentation } from '../model/types';
import { CaseRow } from './CaseRow';
import { CaseScreen } from './CaseScreen';

interface ReviewQueueProps<Details extends z.ZodType> extends CasePresentation<Details> {
  icon: IconComponent;
  /** Says what can be searched, such as "Name or phone". */
  searchLabel: string;
  /** Names the decided cases. Defaults to "History". */
  decidedLabel?: string;
  /** Controls in the list's header. */
  actions?: ReactNode;
  /** Shown above the search field, for example a link to a related page. */
  header?: ReactNode;
}

/** The screen of every operator queue. The route's `case` parameter selects the open case. */
export function ReviewQueue<Details extends z.ZodType>({
  icon,
  searchLabel,
  decidedLabel,
  actions,
  header,
  ...presentation
}: ReviewQueueProps<Details>): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const isWide = useIsWide();
  const { case: selectedId, state: initialState } = useLocalSearchParams<{
    case?: string;
    state?: string;
  }>();
  const [state, setState] = useState<QueueQuery['state']>(
    initialState === 'decided' ? 'decided' : 'open'
  );
  const [searchText, setSearchText] = useState('');

  const queue: QueueContract = presentation.queue;
  const cases = useEndpointList(queue.list, { query: { state, q: useDebouncedValue(searchText) } });
  const summary = useEndpointQuery(queueEndpoints.listSummaries, {}).data?.items.find(
    ({ name }) => name === queue.name
  );

  const selectCase = (id?: string): void => router.setParams({ case: id });
  const selectNextCase = (): void =>
    selectCase(isWide ? cases.data?.find(({ id }) => id !== selectedId)?.id : undefined);

  function renderEmptyState(): ReactNode {
    if (searchText) {
      const action = { label: t('searchHistory'), onPress: () => setState('decided') };
      return (
        <EmptyState title={common('noMatches')} action={state === 'open' ? action : undefined} />
      );
    }
    return state === 'open' ? (
      <EmptyState title={t('emptyTitle')} message={t('emptyMessage')} />
    ) : (
      <EmptyState title={t('noHistory')} />
    );
  }

  return (
    <SplitView
      hasItems={Boolean(cases.data?.length)}
      placeholder={t('noSelection')}
      detail={
        selectedId ? (
          <CaseScreen
            key={selectedId}
            {...presentation}
            id={selectedId}
            onBack={() => selectCase()}
            onDecided={selectNextCase}
          />
        ) : null
      }>
      <Screen title={queue.title[language]} topLevel={isWide} actions={actions} scroll={false}>
        <View className="gap-1 px-5 pb-1">
          {header}
          <SearchField label={searchLabel} value={searchText} onChange={setSearchText} />
          <ChipGroup
            label={common('status')}
            options={[
              {
                value: 'open',
                label: summary ? t('openCount', { total: summary.openCount }) : t('open'),
              },
              { value: 'decided', label: decidedLabel ?? t('decided') },
            ]}
            value={state}
            onChange={setState}
          />
        </View>
        <PagedList
          query={cases}
          getKey={(reviewCase) => reviewCase.id + reviewCase.createdAt}
          renderItem={(reviewCase) => (
            <CaseRow
              reviewCase={reviewCase}
              icon={icon}
              selected={reviewCase.id === selectedId}
              onPress={() => selectCase(reviewCase.id)}
            />
          )}
          empty={renderEmptyState()}
        />
      </Screen>
    </SplitView>
  );
}

import { foldText } from '@qamariya/contracts/text';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Badge,
  EmptyState,
  type IconComponent,
  ListRow,
  SearchField,
  useCommonMessages,
} from '~/shared/ui';

import { useMessages } from '../model/messages';

const SEARCHABLE_RECORD_COUNT = 10;

export interface RecordRow {
  id: string;
  icon: IconComponent;
  title: string;
  subtitle?: string | null;
  /** Marks a record that is switched off. */
  isInactive?: boolean;
}

interface RecordListProps {
  rows: RecordRow[];
  selectedId: string | undefined;
  empty: ReactNode;
  onSelect: (id: string) => void;
}

export function RecordList({ rows, selectedId, empty, onSelect }: RecordListProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  if (rows.length === 0) return empty;

  const foldedSearch = foldText(searchText.trim());
  const matchingRows = rows.filter((row) =>
    foldText(`${row.title} ${row.subtitle ?? ''}`).includes(foldedSearch)
  );

  return (
    <>
      {(rows.length > SEARCHABLE_RECORD_COUNT || searchText !== '') && (
        <View className="px-5 pb-2">
          <SearchField label={common('search')} value={searchText} onChange={setSearchText} />
        </View>
      )}
      <FlatList
        data={matchingRows}
        initialNumToRender={24}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: insets.bottom + 16 }}
        ListEmptyComponent={<EmptyState title={common('noMatches')} />}
        renderItem={({ item: { id, isInactive, ...row } }) => (
          <ListRow
            {...row}
            selected={id === selectedId}
            trailing={isInactive ? <Badge label={t('inactive')} tone="amber" /> : undefined}
            onPress={() => onSelect(id)}
          />
        )}
      />
    </>
  );
}

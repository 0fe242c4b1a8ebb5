import type { UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { goBack } from '~/shared/lib';
import { FormLoader, QueryView } from '~/shared/query';
import { EmptyState, IconButton, Screen, SplitView, useLeaveGuard } from '~/shared/ui';

import { EditorContext } from '../model/editorContext';
import { useMessages } from '../model/messages';
import { RecordList, type RecordRow } from './RecordList';

const NEW_RECORD_ID = 'new';

interface RecordEditorProps<Item> {
  title: string;
  /** Names the add button, such as "Add a branch". Without it, no record can be added. */
  addLabel?: string;
  /** The query of all records. */
  query: UseQueryResult<{ items: readonly Item[] }>;
  /** Shown above the list, for example a filter. */
  header?: ReactNode;
  getRow: (record: Item) => RecordRow;
  /** Renders a component that returns a `RecordForm`. `record` is undefined for a new record. */
  renderForm: (record: Item | undefined) => ReactNode;
}

/** The screen of every back-office editor. The route's `record` parameter selects the record. */
export function RecordEditor<Item>({
  title,
  addLabel,
  query,
  header,
  getRow,
  renderForm,
}: RecordEditorProps<Item>): ReactNode {
  const t = useMessages();
  const guardLeave = useLeaveGuard();
  const selectedId = useLocalSearchParams<{ record?: string }>().record;

  const selectedRecord = query.data?.items.find((record) => getRow(record).id === selectedId);
  const isAdding = addLabel !== undefined && selectedId === NEW_RECORD_ID;
  const editedId = selectedRecord && selectedId;
  const { refetch } = query;

  // Another operator may have changed the record since the list was loaded.
  useEffect(() => {
    if (editedId) void refetch();
  }, [editedId, refetch]);

  function selectRecord(id?: string): void {
    if (id !== selectedId) void guardLeave(() => router.setParams({ record: id }));
  }

  const addAction =
    addLabel === undefined
      ? undefined
      : { label: addLabel, onPress: () => selectRecord(NEW_RECORD_ID) };
  const callbacks = {
    onBack: () => selectRecord(),
    onSaved: () => router.setParams({ record: undefined }),
  };

  return (
    <SplitView
      hasItems={Boolean(query.data?.items.length)}
      placeholder={t('noSelection')}
      detail={
        selectedRecord || isAdding ? (
          <EditorContext key={selectedId} value={callbacks}>
            {isAdding ? (
              renderForm(undefined)
            ) : (
              <FormLoader title={title} query={query} onBack={callbacks.onBack}>
                {() => renderForm(selectedRecord)}
              </FormLoader>
            )}
          </EditorContext>
        ) : null
      }>
      <Screen
        title={title}
        scroll={false}
        onBack={() => void guardLeave(() => goBack('/admin/settings'))}
        actions={addAction && <IconButton icon={Plus} tone="brand" {...addAction} />}>
        <View className="gap-2 px-5">
          {header ? <View className="pb-3">{header}</View> : null}
          <QueryView query={query} />
        </View>
        {query.data && (
          <RecordList
            rows={query.data.items.map(getRow)}
            selectedId={selectedId}
            empty={<EmptyState title={t('empty')} action={addAction} />}
            onSelect={selectRecord}
          />
        )}
      </Screen>
    </SplitView>
  );
}

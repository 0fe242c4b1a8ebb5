import { MAX_SHEET_ROWS, type SheetColumn, type SheetColumns } from '@qamariya/contracts/sheets';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguage } from '~/shared/i18n';
import { Badge, Banner, Button, Section } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { shareTemplate } from '../model/sheetFiles';

function ColumnList({ title, columns }: { title: string; columns: SheetColumn[] }): ReactNode {
  const language = useLanguage();
  if (columns.length === 0) return null;
  return (
    <Section title={title}>
      <View className="flex-row flex-wrap gap-2 pt-1">
        {columns.map(({ label }) => (
          <Badge key={label.en} label={label[language]} tone="ink" />
        ))}
      </View>
    </Section>
  );
}

export function ColumnGuide({ columns }: { columns: SheetColumns }): ReactNode {
  const t = useMessages();
  const allColumns = Object.values(columns);
  return (
    <>
      <Banner
        tone="brand"
        icon={FileSpreadsheet}
        title={t('introTitle')}
        message={t('introMessage', { maxRows: MAX_SHEET_ROWS })}
      />
      <ColumnList
        title={t('requiredColumns')}
        columns={allColumns.filter(({ optional }) => !optional)}
      />
      <ColumnList
        title={t('optionalColumns')}
        columns={allColumns.filter(({ optional }) => optional)}
      />
      <Button
        label={t('saveTemplate')}
        icon={Download}
        variant="neutral"
        compact
        onPress={() => shareTemplate(columns)}
      />
    </>
  );
}

import type { StatementQuery } from '@qamariya/contracts/books';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '~/shared/api';
import { ErrorBanner } from '~/shared/query';
import { Button } from '~/shared/ui';

import { printStatement, saveStatementCsv } from '../model/exportStatement';
import { useMessages } from '../model/messages';

const FORMATS = [
  { name: 'print', icon: Printer, variant: 'primary', exportStatement: printStatement },
  { name: 'saveCsv', icon: Download, variant: 'secondary', exportStatement: saveStatementCsv },
] as const;

export function ExportButtons({ query }: { query: StatementQuery }): ReactNode {
  const t = useMessages();
  const isOnline = useIsOnline();
  const exporting = useMutation({
    mutationFn: (format: (typeof FORMATS)[number]) => format.exportStatement(query),
  });

  return (
    <>
      <ErrorBanner error={exporting.error} />
      <View className="flex-row flex-wrap gap-2">
        {FORMATS.map((format) => (
          <Button
            key={format.name}
            label={t(format.name)}
            icon={format.icon}
            variant={format.variant}
            disabled={!isOnline}
            loading={exporting.isPending && exporting.variables === format}
            className="grow"
            onPress={() => exporting.mutate(format)}
          />
        ))}
      </View>
    </>
  );
}

import { productSheetEndpoints } from '@qamariya/contracts/catalog';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { callEndpoint } from '~/shared/api';
import { shareFile } from '~/shared/device';
import { goBack } from '~/shared/lib';
import { ErrorBanner } from '~/shared/query';
import { Banner, Button, Card, Text } from '~/shared/ui';
import { SheetImportScreen } from '~/widget/sheet-import';

import { useMessages } from '../model/messages';

async function exportProducts(): Promise<void> {
  const content = await callEndpoint(productSheetEndpoints.export);
  await shareFile({ filename: 'products.csv', mimeType: 'text/csv', content });
}

export function ProductSheetPage(): ReactNode {
  const t = useMessages();
  const download = useMutation({ mutationFn: exportProducts });
  return (
    <SheetImportScreen
      title={t('sheetTitle')}
      contract={productSheetEndpoints.import}
      onDone={() => goBack('/shop/products')}>
      <Card>
        <Text variant="small" tone="muted">
          {t('exportHint')}
        </Text>
        <ErrorBanner error={download.error} />
        <Button
          label={t('export')}
          icon={Download}
          variant="secondary"
          compact
          loading={download.isPending}
          onPress={download.mutate}
        />
      </Card>
      <Banner message={t('optionRowsHint')} />
    </SheetImportScreen>
  );
}

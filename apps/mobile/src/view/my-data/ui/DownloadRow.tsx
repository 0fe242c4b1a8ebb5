import { privacyEndpoints } from '@qamariya/contracts/privacy';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { requestPin } from '~/entity/payment';
import { callEndpoint } from '~/shared/api';
import { shareFile } from '~/shared/device';
import { ErrorBanner } from '~/shared/query';
import { ListRow } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function DownloadRow(): ReactNode {
  const t = useMessages();
  const download = useMutation({
    async mutationFn() {
      const content = await requestPin(
        { description: t('downloadWarning'), confirmLabel: t('download') },
        (pinDigest) => callEndpoint(privacyEndpoints.exportData, { body: { pinDigest } })
      );
      if (content)
        await shareFile({ filename: 'qamariya-data.zip', mimeType: 'application/zip', content });
    },
  });

  return (
    <>
      <ListRow
        icon={Download}
        tone="sky"
        title={t('download')}
        subtitle={t('downloadHint')}
        onPress={download.mutate}
      />
      <ErrorBanner error={download.error} />
    </>
  );
}

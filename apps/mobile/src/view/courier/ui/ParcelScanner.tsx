import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';

import { type LocalJob, useJobReport } from '~/entity/courier';
import { JOB_PATH } from '~/entity/delivery';
import { QrScannerSheet } from '~/shared/camera';
import type { QrLink } from '~/shared/qr';
import { ErrorBanner } from '~/shared/query';
import { Banner, Button, showToast } from '~/shared/ui';

import { useActionMessages, useMessages } from '../model/messages';

/** Scanning a slip picks its job up, or opens the job if it is already picked up. */
export function ParcelScanner({
  jobs,
  onOpenJob,
}: {
  jobs: LocalJob[];
  onOpenJob: (job: LocalJob) => void;
}): ReactNode {
  const t = useMessages();
  const actionText = useActionMessages();
  const [status, setStatus] = useState<'idle' | 'scanning' | 'unknownParcel'>('idle');
  const pickup = useJobReport(({ number }) => showToast(actionText('pickedUp', { number })));

  function handleScan({ params }: QrLink): void {
    const job = jobs.find(({ id }) => id === params.id);
    if (!job) setStatus('unknownParcel');
    else if (job.actions.includes('pick_up')) pickup.mutate({ job, report: { action: 'pick_up' } });
    else onOpenJob(job);
  }

  return (
    <>
      <ErrorBanner error={pickup.error} />
      {status === 'unknownParcel' && <Banner tone="ruby" message={t('unknownParcel')} />}
      <Button
        label={t('scan')}
        icon={ScanLine}
        variant="secondary"
        compact
        onPress={() => setStatus('scanning')}
      />
      {status === 'scanning' && (
        <QrScannerSheet paths={[JOB_PATH]} onScan={handleScan} onClose={() => setStatus('idle')} />
      )}
    </>
  );
}

import { jobEndpoints } from '@qamariya/contracts/delivery';
import { orderEndpoints } from '@qamariya/contracts/orders';
import { type ReactNode, useState } from 'react';

import { isRefusal, useEndpointMutation, useIsOnline } from '~/shared/api';
import { CodeInput } from '~/shared/form';
import { PhotoListField } from '~/shared/photo';
import { SubmitFooter } from '~/shared/query';
import { Banner, Button, Sheet } from '~/shared/ui';

import { useActionMessages } from '../model/messages';
import type { DeliverySheetProps, JobSheetProps } from '../model/types';

const CODE_LENGTH = 4;

function ProofSheet({ job, onClose }: JobSheetProps): ReactNode {
  const t = useActionMessages();
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const [photoRef] = photoIds;
  const submission = useEndpointMutation(jobEndpoints.submitProof, { onDone: onClose });

  return (
    <Sheet
      title={t('proofTitle')}
      subtitle={t('proofHint')}
      onClose={onClose}
      footer={
        <SubmitFooter
          label={t('sendProof')}
          action={submission}
          disabled={!photoRef}
          onPress={() =>
            photoRef && submission.mutate({ params: { id: job.id }, body: { photoRef } })
          }
        />
      }>
      {job.remainingCodeAttempts === 0 && <Banner tone="amber" message={t('codeLocked')} />}
      <PhotoListField
        label={t('proofLabel')}
        value={photoIds}
        onChange={setPhotoIds}
        maxCount={1}
        visibility="private"
        source="camera"
      />
    </Sheet>
  );
}

/** Asks for the buyer's hand-over code, or for a photo when there is none. */
export function WalletDeliverySheet({ job, onDelivered, onClose }: DeliverySheetProps): ReactNode {
  const t = useActionMessages();
  const isOnline = useIsOnline();
  const [handoverCode, setHandoverCode] = useState('');
  const [hasNoCode, setHasNoCode] = useState(false);
  const canSubmitProof = job.actions.includes('submit_proof');
  const delivery = useEndpointMutation(orderEndpoints.update, {
    onDone: onDelivered,
    onError: (error) => isRefusal(error) && setHandoverCode(''),
  });

  if (canSubmitProof && (hasNoCode || job.remainingCodeAttempts === 0))
    return <ProofSheet job={job} onClose={onClose} />;
  return (
    <Sheet
      title={t('codeTitle')}
      subtitle={t(isOnline ? 'codeHint' : 'codeOffline')}
      onClose={onClose}
      footer={
        <>
          <SubmitFooter
            label={t('deliver')}
            action={delivery}
            // The server must have the pickup before it accepts the code.
            disabled={handoverCode.length < CODE_LENGTH || job.hasUnsentReports}
            onPress={() =>
              delivery.mutate({
                params: { id: job.id },
                body: { status: 'delivered', handoverCode },
              })
            }
          />
          {canSubmitProof && (
            <Button label={t('noCode')} variant="text" compact onPress={() => setHasNoCode(true)} />
          )}
        </>
      }>
      <CodeInput
        label={t('codeTitle')}
        length={CODE_LENGTH}
        value={handoverCode}
        onChange={setHandoverCode}
      />
    </Sheet>
  );
}

import { recoveryEndpoints } from '@qamariya/contracts/recovery';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { requestPin } from '~/entity/payment';
import { callEndpoint, useEndpointQuery } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import { Card, showToast, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** Lets the owner cancel a recovery that someone else started. Renders nothing when there is none. */
export function RecoveryAlert(): ReactNode {
  const t = useMessages();
  const { formatRecent } = useFormatters();
  const { data, refetch } = useEndpointQuery(recoveryEndpoints.getPending, {});
  const cancellation = useMutation({
    mutationFn: () =>
      requestPin(
        { description: t('cancelRecovery'), confirmLabel: t('cancelRecovery') },
        async (pinDigest) => {
          await callEndpoint(recoveryEndpoints.cancelPending, { body: { pinDigest } });
          showToast(t('recoveryCancelled'));
          void refetch();
        }
      ),
  });

  if (!data?.requestedAt) return null;
  return (
    <Card tone="amber">
      <Text variant="label" tone="amber">
        {t('recoveryTitle')}
      </Text>
      <Text variant="small" tone="amber">
        {t('recoveryMessage', { time: formatRecent(data.requestedAt) })}
      </Text>
      <SubmitFooter
        label={t('cancelRecovery')}
        action={cancellation}
        onPress={cancellation.mutate}
      />
    </Card>
  );
}

import { type Remittance, remittanceEndpoints } from '@qamariya/contracts/remittances';
import type { ReactNode } from 'react';

import { setEndpointData, useEndpointMutation } from '~/shared/api';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import { Banner, requestConfirmation } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** Lets the sender of an open remittance cancel it, or ask the partner to. */
export function CancelControl({ remittance }: { remittance: Remittance }): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const input = { params: { id: remittance.id } };
  const cancellation = useEndpointMutation(remittanceEndpoints.cancel, {
    onSuccess: (reply) => setEndpointData(remittanceEndpoints.get, input, reply),
  });

  const refundsAtOnce = remittance.actions.includes('cancel');
  const label = t(refundsAtOnce ? 'cancel' : 'requestCancel');
  const message = t(refundsAtOnce ? 'cancelEffect' : 'requestEffect', {
    total: formatMoney(remittance.amount + remittance.fee, remittance.currency),
    partner: remittance.partnerName?.[language] ?? '',
  });

  async function confirmAndCancel(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cancelQuestion'),
      message,
      confirmLabel: label,
      destructive: true,
    });
    if (isConfirmed) cancellation.mutate(input);
  }

  if (remittance.cancelRequestedAt !== null)
    return <Banner tone="amber" title={t('cancelRequested')} message={message} />;
  return (
    <SubmitFooter label={label} variant="danger" action={cancellation} onPress={confirmAndCancel} />
  );
}

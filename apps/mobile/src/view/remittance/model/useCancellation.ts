import { type Remittance, remittanceEndpoints } from '@qamariya/contracts/remittances';

import { setEndpointData, useEndpointMutation } from '~/shared/api';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { requestConfirmation } from '~/shared/ui';

import { useMessages } from './messages';

interface Cancellation {
  /** Says how much returns to the wallet, and when. */
  effect: string;
  error: unknown;
  isPending: boolean;
  confirmAndCancel: () => Promise<void>;
}

/** Cancels a remittance for its sender, or asks the partner that has it to do so. */
export function useCancellation(remittance: Remittance): Cancellation {
  const t = useMessages();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const input = { params: { id: remittance.id } };
  const { mutate, error, isPending } = useEndpointMutation(remittanceEndpoints.cancel, {
    onSuccess: (reply) => setEndpointData(remittanceEndpoints.get, input, reply),
  });

  const refundsAtOnce = remittance.actions.includes('cancel');
  const effect = t(refundsAtOnce ? 'cancelEffect' : 'requestEffect', {
    total: formatMoney(remittance.amount + remittance.fee, remittance.currency),
    partner: remittance.partnerName?.[language] ?? '',
  });

  async function confirmAndCancel(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cancelQuestion'),
      message: effect,
      confirmLabel: t(refundsAtOnce ? 'confirmCancel' : 'requestCancel'),
      destructive: true,
    });
    if (isConfirmed) mutate(input);
  }

  return { effect, error, isPending, confirmAndCancel };
}

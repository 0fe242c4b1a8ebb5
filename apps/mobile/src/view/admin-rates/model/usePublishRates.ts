import { rateEndpoints, rateRefusals, type RateSnapshot } from '@qamariya/contracts/rates';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callEndpoint, hasRefusalCode, isRefusal, refreshQueries } from '~/shared/api';
import { requestConfirmation, showToast } from '~/shared/ui';

import { useMessages } from './messages';

type NewRates = Pick<RateSnapshot, 'zone' | 'quotes'>;

/** Publishes rates. When the server calls the change large, the operator is asked to confirm it. */
export function usePublishRates(
  onPublished: (rates: RateSnapshot) => void
): UseMutationResult<unknown, Error, NewRates> {
  const t = useMessages();

  async function publishRates(body: NewRates): Promise<RateSnapshot | undefined> {
    try {
      return await callEndpoint(rateEndpoints.publish, { body });
    } catch (error) {
      if (!isRefusal(error) || !hasRefusalCode(error, rateRefusals.changeUnconfirmed)) throw error;
      const question = {
        title: t('largeChange'),
        message: error.refusal.message,
        confirmLabel: t('publishAnyway'),
      };
      if (!(await requestConfirmation(question))) return undefined;
      return callEndpoint(rateEndpoints.publish, { body: { ...body, confirmed: true } });
    }
  }

  return useMutation({
    mutationFn: publishRates,
    onSuccess(rates) {
      if (!rates) return;
      onPublished(rates);
      showToast(t('published'));
      void refreshQueries();
    },
  });
}

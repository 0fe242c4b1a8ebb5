import { ledgerEndpoints } from '@qamariya/contracts/ledger';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { callEndpoint, isRefusal, setEndpointData, useEndpointQuery } from '~/shared/api';
import { showToast } from '~/shared/ui';

import { useMessages } from './messages';
import { deletePayment, type SavedPayment } from './pendingPayments';
import { authorizePayment, completePayment, sendPayment } from './sendPayment';

const POLL_INTERVAL_MS = 3000;

interface PaymentRecovery {
  /** The server has answered that it has no record of the payment. */
  isNotReceived: boolean;
  isBusy: boolean;
  /** The refusal of a retry. The first request may still arrive, so the key stays unresolved. */
  error: unknown;
  retryPayment: () => void;
  voidPayment: () => void;
}

/** Asks the server for the outcome of `payment` until it is completed or voided. */
export function usePaymentRecovery(payment: SavedPayment): PaymentRecovery {
  const t = useMessages();
  const input = { params: { key: payment.key } };
  const outcome = useEndpointQuery(ledgerEndpoints.getPayment, input, {
    getPollInterval: () => POLL_INTERVAL_MS,
  });
  const status = outcome.data?.status;

  const retry = useMutation({
    async mutationFn() {
      const reply = await authorizePayment(payment, (pinDigest) => sendPayment(payment, pinDigest));
      if (reply !== undefined)
        setEndpointData(ledgerEndpoints.getPayment, input, { status: 'completed', reply });
    },
  });
  const voiding = useMutation({
    mutationFn: () => callEndpoint(ledgerEndpoints.voidPayment, input),
    onSuccess: (reply) => setEndpointData(ledgerEndpoints.getPayment, input, reply),
  });

  const applyOutcome = useEffectEvent(async () => {
    if (status === 'completed') await completePayment(payment, outcome.data?.reply);
    if (status === 'voided') {
      await deletePayment(payment);
      showToast(t('cancelled'));
    }
  });
  useEffect(() => void applyOutcome(), [status]);

  // An answer from before a retry says nothing about that retry.
  const isAnswerCurrent =
    outcome.isFetchedAfterMount &&
    outcome.dataUpdatedAt > retry.submittedAt &&
    outcome.failureCount === 0 &&
    !outcome.isPaused;
  return {
    isNotReceived: status === 'unknown' && isAnswerCurrent,
    isBusy: retry.isPending || voiding.isPending,
    error: isRefusal(retry.error) ? retry.error : null,
    retryPayment: retry.mutate,
    voidPayment: voiding.mutate,
  };
}

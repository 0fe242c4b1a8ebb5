import { buildPath, type Endpoint, type EndpointReply, type Wire } from '@qamariya/contracts/http';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { isRefusal, refreshQueries } from '~/shared/api';
import { useSessionUser } from '~/shared/session';

import {
  deletePayment,
  markUnresolved,
  type SavedPayment,
  savePayment,
  setRecoverySheetOpen,
  usePendingPaymentStore,
} from './pendingPayments';
import type { PinPromptText } from './pinPrompt';
import {
  authorizePayment,
  completePayment,
  getReceiptPath,
  sendPayment,
  successHandlers,
} from './sendPayment';

interface PaymentRequest<E extends Endpoint>
  extends PinPromptText, Pick<SavedPayment, 'receiptPath'> {
  params?: Record<string, string>;
  body: Omit<Wire<E['body']>, 'pinDigest'>;
  /** Set to false for a movement that debits no wallet of the caller. */
  requiresPin?: boolean;
}

interface PaymentOptions<E extends Endpoint> {
  /** Runs on success, before the receipt opens. */
  onSuccess?: (reply: EndpointReply<E>) => void;
  /** Set to false when `onSuccess` shows the result itself. */
  opensReceipt?: boolean;
}

/** `error` is only ever a refusal. An unknown outcome opens `PaymentRecoverySheet` instead. */
export type Payment<E extends Endpoint> = Pick<
  UseMutationResult<void, Error, PaymentRequest<E>>,
  'mutate' | 'reset' | 'error' | 'submittedAt' | 'isPending'
>;

/** Resolves with the reply, or with `undefined` when the outcome is unknown. */
async function saveAndSend(payment: SavedPayment, pinDigest?: string): Promise<unknown> {
  await savePayment(payment);
  try {
    return await sendPayment(payment, pinDigest);
  } catch (error) {
    if (isRefusal(error)) {
      await deletePayment(payment);
      throw error;
    }
    markUnresolved(payment);
    return undefined;
  }
}

/** Sends a money movement exactly once: saved key, PIN sheet, request and then the receipt. */
export function usePayment<E extends Endpoint>(
  endpoint: E,
  { onSuccess, opensReceipt = true }: PaymentOptions<E> = {}
): Payment<E> {
  const userId = useSessionUser()?.id ?? '';
  const latestKey = useRef('');
  useEffect(() => () => void successHandlers.delete(latestKey.current), []);

  async function submitPayment({
    params,
    requiresPin = true,
    ...request
  }: PaymentRequest<E>): Promise<void> {
    const key = randomUUID();
    const payment = {
      ...request,
      key,
      userId,
      requiresPin,
      method: endpoint.method,
      path: buildPath(endpoint.path, params),
    };
    successHandlers.delete(latestKey.current);
    latestKey.current = key;
    successHandlers.set(key, (reply) => {
      onSuccess?.(reply as EndpointReply<E>);
      if (opensReceipt) router.replace(getReceiptPath(payment, reply));
    });

    const reply = await authorizePayment(payment, (pinDigest) => saveAndSend(payment, pinDigest));
    if (reply !== undefined) await completePayment(payment, reply);
  }

  const submission = useMutation({
    mutationFn: submitPayment,
    // A refusal may come from a changed fee, price or balance, so the screen's figures are refetched.
    onError: () => void refreshQueries(),
    onSettled: () => usePendingPaymentStore.setState({ isSubmitting: false }),
  });

  /** A user has one saved payment, so no other starts until its outcome is known. */
  function startPayment(...mutateArguments: Parameters<Payment<E>['mutate']>): void {
    const { unresolved, isSubmitting } = usePendingPaymentStore.getState();
    if (unresolved) return setRecoverySheetOpen(true);
    if (isSubmitting) return;

    usePendingPaymentStore.setState({ isSubmitting: true });
    submission.mutate(...mutateArguments);
  }

  const isPending = usePendingPaymentStore((state) => state.isSubmitting);
  return { ...submission, mutate: startPayment, isPending };
}

import type { Endpoint } from '@qamariya/contracts/http';
import { create } from 'zustand';

import { durableStorage } from '~/shared/storage';

import type { PinPromptText } from './pinPrompt';

/** A payment as it is saved before being sent. It never holds the PIN digest. */
export interface SavedPayment extends PinPromptText {
  key: string;
  userId: string;
  method: Endpoint['method'];
  path: string;
  body: object;
  requiresPin: boolean;
  /** The route of the result. Its `:name` segments are filled from the reply. */
  receiptPath: string;
}

interface PendingPaymentState {
  /** The signed-in user's payment whose outcome is unknown. */
  unresolved: SavedPayment | null;
  isSheetOpen: boolean;
  /** A payment is under way, possibly from a screen that has closed since. */
  isSubmitting: boolean;
}

export const usePendingPaymentStore = create<PendingPaymentState>(() => ({
  unresolved: null,
  isSheetOpen: false,
  isSubmitting: false,
}));

function getStorageKey(userId: string): string {
  return `pending-payment:${userId}`;
}

export function savePayment(payment: SavedPayment): Promise<void> {
  return durableStorage.setItem(getStorageKey(payment.userId), JSON.stringify(payment));
}

export function markUnresolved(payment: SavedPayment): void {
  usePendingPaymentStore.setState({ unresolved: payment, isSheetOpen: true });
}

function clearUnresolved(): void {
  usePendingPaymentStore.setState({ unresolved: null });
}

export function setRecoverySheetOpen(isSheetOpen: boolean): void {
  usePendingPaymentStore.setState({ isSheetOpen });
}

export async function deletePayment(payment: SavedPayment): Promise<void> {
  await durableStorage.removeItem(getStorageKey(payment.userId));
  clearUnresolved();
}

/** Loads the payment that `userId` left unresolved before a restart or a sign-out. */
export async function restorePayment(userId: string | undefined): Promise<void> {
  const json = userId && (await durableStorage.getItem(getStorageKey(userId)));
  if (json) markUnresolved(JSON.parse(json) as SavedPayment);
  else clearUnresolved();
}

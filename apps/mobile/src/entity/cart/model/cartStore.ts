import {
  getLineKey,
  type LineIdentity,
  MAX_CART_LINES,
  MAX_LINE_QUANTITY,
  type OrderLine,
} from '@qamariya/contracts/orders';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getLanguage } from '~/shared/i18n';
import { durableStorage, useHasHydrated } from '~/shared/storage';
import { showToast } from '~/shared/ui';

const CART_FULL = {
  en: 'Your cart is full. Order or remove something first',
  ar: 'سلّتك ممتلئة. أتمم الطلب أو احذف منها أولاً',
};

/** It holds what the cart shows, for offline use. `price` is what the buyer has agreed to. */
export interface CartLine extends OrderLine {
  shopId: string;
  shopName: string;
}

interface CartState {
  lines: CartLine[];
  /** The checkout attempts since the last successful one, with their quantities by line key. */
  submissions: { id: string; quantities: Record<string, number> }[];
}

const useCartStore = create<CartState>()(
  persist((): CartState => ({ lines: [], submissions: [] }), {
    name: 'cart',
    storage: createJSONStorage(() => durableStorage),
  })
);

function isSameLine(first: LineIdentity, second: LineIdentity): boolean {
  return getLineKey(first) === getLineKey(second);
}

export function useIsCartRestored(): boolean {
  return useHasHydrated(useCartStore);
}

export function useCartLines(): CartLine[] {
  return useCartStore((state) => state.lines);
}

/** Returns how many units of a product or option the cart already holds. */
export function useCartQuantity(target: LineIdentity): number {
  return useCartLines().find((line) => isSameLine(line, target))?.qty ?? 0;
}

export function updateCartLine(target: LineIdentity, changes: Partial<CartLine>): void {
  useCartStore.setState(({ lines }) => ({
    lines: lines.map((line) => (isSameLine(line, target) ? { ...line, ...changes } : line)),
  }));
}

/** Adds `newLine.qty` units. When the cart is full, it tells the user and returns false. */
export function addToCart(newLine: CartLine): boolean {
  const { lines } = useCartStore.getState();
  const existingLine = lines.find((line) => isSameLine(line, newLine));
  if (existingLine) {
    const qty = Math.min(existingLine.qty + newLine.qty, MAX_LINE_QUANTITY);
    updateCartLine(existingLine, { ...newLine, qty });
    return true;
  }
  if (lines.length >= MAX_CART_LINES) {
    showToast(CART_FULL[getLanguage()]);
    return false;
  }
  useCartStore.setState({ lines: [...lines, newLine] });
  return true;
}

export function removeFromCart(target: LineIdentity): void {
  useCartStore.setState(({ lines }) => ({
    lines: lines.filter((line) => !isSameLine(line, target)),
  }));
}

/** Saves the quantities of a checkout attempt and returns its id for `removeSubmittedLines`. */
export function markCartSubmitted(): string {
  const id = randomUUID();
  const { lines, submissions } = useCartStore.getState();
  const quantities = Object.fromEntries(lines.map((line) => [getLineKey(line), line.qty]));
  useCartStore.setState({ submissions: [...submissions, { id, quantities }] });
  return id;
}

/** Removes what a successful checkout ordered, once. Units added since then stay in the cart. */
export function removeSubmittedLines(submissionId: string): void {
  const { lines, submissions } = useCartStore.getState();
  const submission = submissions.find(({ id }) => id === submissionId);
  if (!submission) return;
  const remainingLines = lines
    .map((line) => ({ ...line, qty: line.qty - (submission.quantities[getLineKey(line)] ?? 0) }))
    .filter((line) => line.qty > 0);
  useCartStore.setState({ lines: remainingLines, submissions: [] });
}

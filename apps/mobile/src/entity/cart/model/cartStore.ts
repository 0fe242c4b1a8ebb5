import { getLineKey, MAX_CART_LINES, MAX_LINE_QUANTITY } from '@qamariya/contracts/orders';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getLanguage } from '~/shared/i18n';
import { durableStorage } from '~/shared/storage';
import { showToast } from '~/shared/ui';

const CART_FULL = {
  en: 'Your cart is full. Order or remove something first',
  ar: 'سلّتك ممتلئة. أتمم الطلب أو احذف منها أولاً',
};

/** It holds what the cart shows, so that the cart is readable offline. */
export interface CartLine {
  productId: string;
  optionId: string | null;
  qty: number;
  /** The unit price that the buyer has agreed to. */
  price: number;
  title: string;
  optionName: string | null;
  photo: string | null;
  shopId: string;
  shopName: string;
}

type LineIdentity = Pick<CartLine, 'productId' | 'optionId'>;

interface CartState {
  lines: CartLine[];
  /** The latest checkout attempt, with its quantity for each line key. */
  submission: { id: string; quantities: Record<string, number> } | null;
}

const useCartStore = create<CartState>()(
  persist((): CartState => ({ lines: [], submission: null }), {
    name: 'cart',
    storage: createJSONStorage(() => durableStorage),
  })
);

function isSameLine(first: LineIdentity, second: LineIdentity): boolean {
  return getLineKey(first) === getLineKey(second);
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
  useCartStore.setState(({ lines }) => ({
    submission: {
      id,
      quantities: Object.fromEntries(lines.map((line) => [getLineKey(line), line.qty])),
    },
  }));
  return id;
}

/** Removes what a successful checkout ordered, once. Units added since then stay in the cart. */
export function removeSubmittedLines(submissionId: string): void {
  const { lines, submission } = useCartStore.getState();
  if (submission?.id !== submissionId) return;
  const remainingLines = lines
    .map((line) => ({ ...line, qty: line.qty - (submission.quantities[getLineKey(line)] ?? 0) }))
    .filter((line) => line.qty > 0);
  useCartStore.setState({ lines: remainingLines, submission: null });
}

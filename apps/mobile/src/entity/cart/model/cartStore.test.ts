import { MAX_CART_LINES } from '@qamariya/contracts/orders';
import { renderHook } from '@testing-library/react-native';

import {
  addToCart,
  markCartSubmitted,
  removeFromCart,
  removeSubmittedLines,
  useCartLines,
} from './cartStore';

function readLines() {
  const { result, unmount } = renderHook(useCartLines);
  unmount();
  return result.current;
}

function addUnits(productId, qty, optionId = null) {
  return addToCart({ productId, optionId, qty, price: 100 });
}

const readQuantities = () => readLines().map((line) => line.qty);

afterEach(() => readLines().forEach(removeFromCart));

describe('addToCart', () => {
  it('merges units of the same option and keeps other options apart', () => {
    addUnits('honey', 1, 'small');
    addUnits('honey', 2, 'large');
    addUnits('honey', 3, 'small');
    expect(readQuantities()).toEqual([4, 2]);
  });

  it('refuses a line beyond the limit', () => {
    for (let index = 0; index < MAX_CART_LINES; index += 1) addUnits(`product-${index}`, 1);
    expect(addUnits('honey', 1)).toBe(false);
  });
});

describe('removeSubmittedLines', () => {
  it('keeps units that were added while the checkout was unresolved', () => {
    addUnits('honey', 2);
    const unresolvedId = markCartSubmitted();
    addUnits('honey', 1);
    markCartSubmitted();
    removeSubmittedLines(unresolvedId);
    expect(readQuantities()).toEqual([1]);
  });

  it('removes nothing when the result screen is opened again', () => {
    addUnits('honey', 2);
    const submissionId = markCartSubmitted();
    removeSubmittedLines(submissionId);
    addUnits('honey', 2);
    removeSubmittedLines(submissionId);
    expect(readQuantities()).toEqual([2]);
  });
});

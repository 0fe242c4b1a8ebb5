import {
  catalogRefusals,
  type Category,
  MAX_STOCK,
  OTHER_CATEGORY,
  type OwnProduct,
  type ProductChanges,
} from '@qamariya/contracts/catalog';
import { sumBy } from '@qamariya/contracts/money';
import { foldText } from '@qamariya/contracts/text';

import { createId } from '#platform';

/** The columns of a product that its trader's edits determine. */
export type ProductState = Omit<OwnProduct, 'hasPriceRange' | 'rating' | 'ratingCount'>;

type StoredOptions = ProductState['options'];

export function createBlankProduct(shopId: string): ProductState {
  return {
    id: createId(),
    shopId,
    categoryId: OTHER_CATEGORY.id,
    title: '',
    description: '',
    price: 0,
    previousPrice: null,
    stock: 0,
    orderedCount: 0,
    options: [],
    photos: [],
    active: true,
    removalReason: null,
  };
}

/** Returns `edit.stock` less the units ordered since the trader read `edit.orderedCount`. */
function rebaseStock(
  edit: { stock: number; orderedCount?: number },
  currentOrderedCount: number
): number {
  const orderedSinceRead = currentOrderedCount - (edit.orderedCount ?? currentOrderedCount);
  return Math.min(Math.max(edit.stock - orderedSinceRead, 0), MAX_STOCK);
}

/** An edit continues the stored option that has its `id` or, without one, its name. */
function mergeOptions(
  storedOptions: StoredOptions,
  edits: NonNullable<ProductChanges['options']>
): StoredOptions {
  const unmatchedOptions = new Set(storedOptions);
  return edits.map(({ id, name, price, ...stockEdit }) => {
    const stored = [...unmatchedOptions].find((option) =>
      id ? option.id === id : foldText(option.name) === foldText(name)
    );
    if (!stored) return { id: createId(), name, price, stock: stockEdit.stock, orderedCount: 0 };
    unmatchedOptions.delete(stored);
    return { ...stored, name, price, stock: rebaseStock(stockEdit, stored.orderedCount) };
  });
}

function resolvePriceAndStock(
  current: ProductState,
  { price = current.price, stock, orderedCount }: ProductChanges,
  options: StoredOptions
): Pick<ProductState, 'price' | 'stock'> {
  if (options.length > 0) {
    return {
      price: Math.min(...options.map((option) => option.price)),
      stock: sumBy(options, (option) => option.stock),
    };
  }
  return {
    price,
    stock:
      stock === undefined
        ? current.stock
        : rebaseStock({ stock, orderedCount }, current.orderedCount),
  };
}

/** Returns `current` with `changes` applied. Throws a refusal when they break a rule. */
export function applyProductChanges(
  current: ProductState,
  changes: ProductChanges,
  activeCategories: readonly Category[]
): ProductState {
  if (current.removalReason !== null) throw catalogRefusals.productRemoved();

  const { categoryId = current.categoryId, previousPrice = current.previousPrice } = changes;
  if (categoryId !== current.categoryId && !activeCategories.some(({ id }) => id === categoryId)) {
    throw catalogRefusals.unknownCategory();
  }

  const options = changes.options
    ? mergeOptions(current.options, changes.options)
    : current.options;
  const { price, stock } = resolvePriceAndStock(current, changes, options);
  const isDiscounted = previousPrice !== null && previousPrice > price;
  if (changes.previousPrice && !isDiscounted) throw catalogRefusals.previousPriceTooLow();

  return {
    ...current,
    categoryId,
    title: changes.title ?? current.title,
    description: changes.description ?? current.description,
    price,
    previousPrice: isDiscounted ? previousPrice : null,
    stock,
    options,
    photos: [...new Set(changes.photos ?? current.photos)],
    active: changes.active ?? current.active,
  };
}

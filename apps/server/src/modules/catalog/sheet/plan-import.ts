import { isDeepStrictEqual } from 'node:util';

import {
  type Category,
  MAX_PRODUCT_OPTIONS,
  type ProductChanges,
} from '@qamariya/contracts/catalog';
import { defineRefusal, Refusal } from '@qamariya/contracts/http';
import type { Language } from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';
import type { SheetEntry, SheetRowError } from '@qamariya/contracts/sheets';
import { foldText } from '@qamariya/contracts/text';

import type { SheetRow } from '#modules/sheets';

import { applyProductChanges, createBlankProduct, type ProductState } from '../product-changes';
import type { ProductRow } from './product-row';

const rowRefusals = {
  unknownId: defineRefusal('unknown_id', 422, {
    en: 'Your shop has no product with this Qamariya ID. Clear that cell to add it as new',
    ar: 'لا يوجد في متجرك منتج بهذا المعرّف. امسح خانة «معرّف قمرية» لإضافته كمنتج جديد',
  }),
  ambiguousTitle: defineRefusal('ambiguous_title', 422, {
    en: 'Several of your products have this name. Export your products and edit that file',
    ar: 'لديك أكثر من منتج بهذا الاسم. صدّر منتجاتك ثم عدّل الملف المصدَّر',
  }),
  duplicateRow: defineRefusal('duplicate_row', 422, ({ line }: { line: number }) => ({
    en: `Row ${line} already holds this product or option`,
    ar: `هذا المنتج أو الخيار مذكور في الصف ${line}`,
  })),
  conflictingTitle: defineRefusal('conflicting_title', 422, ({ line }: { line: number }) => ({
    en: `Row ${line} gives this product another name`,
    ar: `لهذا المنتج اسم مختلف في الصف ${line}`,
  })),
  optionRequired: defineRefusal('option_required', 422, {
    en: 'This product has options. Name one in the Option column',
    ar: 'لهذا المنتج خيارات. اكتب أحدها في عمود «الخيار»',
  }),
  tooManyOptions: defineRefusal('too_many_options', 422, {
    en: `A product has at most ${MAX_PRODUCT_OPTIONS} options`,
    ar: `الحد الأقصى ${MAX_PRODUCT_OPTIONS} خياراً للمنتج`,
  }),
};

/** A product while the rows of a sheet are applied to it. */
interface Draft {
  /** Undefined for a product that the sheet adds. */
  stored?: ProductState;
  state: ProductState;
  appliedRows: SheetRow<ProductRow>[];
}

interface ImportPlan {
  changedProducts: ProductState[];
  entries: SheetEntry[];
  errors: SheetRowError[];
}

interface ImportScope {
  shopId: string;
  /** The shop's products that the sheet names by id or title. */
  storedProducts: readonly ProductState[];
  categories: readonly Category[];
  language: Language;
}

function findOption(
  state: ProductState,
  name: string
): ProductState['options'][number] | undefined {
  return state.options.find((option) => foldText(option.name) === foldText(name));
}

function assertConsistentRow({ appliedRows }: Draft, row: ProductRow): void {
  for (const { line, value } of appliedRows) {
    const namesAnotherOption =
      value.option && row.option && foldText(value.option) !== foldText(row.option);
    if (!namesAnotherOption) throw rowRefusals.duplicateRow({ line });
    if (foldText(value.title) !== foldText(row.title)) throw rowRefusals.conflictingTitle({ line });
  }
}

/** A product shows its lowest price, so only the earlier price of its cheapest row applies. */
function selectPreviousPrice(
  { appliedRows }: Draft,
  row: ProductRow
): ProductChanges['previousPrice'] {
  if (appliedRows.some(({ value }) => value.price <= row.price)) return undefined;
  if (row.previousPrice !== undefined) return row.previousPrice;
  const hasAppliedPrice = appliedRows.some(({ value }) => value.previousPrice !== undefined);
  return hasAppliedPrice ? null : undefined;
}

function buildChanges(draft: Draft, row: ProductRow): ProductChanges {
  const { state } = draft;
  const { title, description, price, stock } = row;
  const previousPrice = selectPreviousPrice(draft, row);
  const productChanges = { title, description, previousPrice, categoryId: row.category?.id };
  // A row without an id may be a copy of an exported one, with another product's ordered count.
  const orderedCount = row.qamariyaId ? row.orderedCount : undefined;

  if (row.option === undefined) {
    if (state.options.length > 0) throw rowRefusals.optionRequired();
    return { ...productChanges, price, stock, orderedCount };
  }
  const storedOption = findOption(state, row.option);
  const editedOption = {
    name: row.option,
    price,
    stock,
    // A copied option keeps the product's id, so a count above its own is not trusted.
    orderedCount: orderedCount && Math.min(orderedCount, storedOption?.orderedCount ?? 0),
  };
  const options = storedOption
    ? state.options.map((option) => (option === storedOption ? editedOption : option))
    : [...state.options, editedOption];
  if (options.length > MAX_PRODUCT_OPTIONS) throw rowRefusals.tooManyOptions();
  return { ...productChanges, options };
}

function applyRow(
  draft: Draft,
  row: SheetRow<ProductRow>,
  { categories, language }: ImportScope
): SheetEntry {
  const { title, option } = row.value;
  assertConsistentRow(draft, row.value);
  const state = applyProductChanges(draft.state, buildChanges(draft, row.value), categories);
  const storedOutcome = isDeepStrictEqual(state, draft.state) ? 'skip' : 'update';
  draft.state = state;
  draft.appliedRows.push(row);

  const { price, stock } = findOption(state, option ?? '') ?? state;
  const stockText = { en: `Stock ${stock}`, ar: `الكمية ${stock}` }[language];
  return {
    line: row.line,
    outcome: draft.stored ? storedOutcome : 'create',
    title: option ? `${title} · ${option}` : title,
    subtitle: `${formatMoney(price, 'YER', language)} · ${stockText}`,
  };
}

/** Computes what importing `rows` changes. A row names its product by id or, without one, by title. */
export function planImport(rows: readonly SheetRow<ProductRow>[], scope: ImportScope): ImportPlan {
  const draftsById = new Map<string, Draft>();
  const draftsByTitle = new Map<string, Draft[]>();

  function addDraft(title: string, stored?: ProductState): Draft {
    const draft: Draft = {
      stored,
      state: stored ?? createBlankProduct(scope.shopId),
      appliedRows: [],
    };
    const foldedTitle = foldText(title);
    draftsById.set(draft.state.id, draft);
    if (draft.state.active)
      draftsByTitle.set(foldedTitle, [...(draftsByTitle.get(foldedTitle) ?? []), draft]);
    return draft;
  }

  function resolveDraft({ qamariyaId, title }: ProductRow): Draft {
    if (qamariyaId) {
      const draft = draftsById.get(qamariyaId);
      if (!draft) throw rowRefusals.unknownId();
      return draft;
    }
    const drafts = draftsByTitle.get(foldText(title)) ?? [];
    if (drafts.length > 1) throw rowRefusals.ambiguousTitle();
    return drafts[0] ?? addDraft(title);
  }

  for (const stored of scope.storedProducts) addDraft(stored.title, stored);

  const entries: SheetEntry[] = [];
  const errors: SheetRowError[] = [];
  for (const row of rows) {
    try {
      entries.push(applyRow(resolveDraft(row.value), row, scope));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      errors.push({ line: row.line, message: error.text[scope.language] });
    }
  }

  const changedProducts = [...draftsById.values()]
    .filter(
      ({ stored, state, appliedRows }) =>
        appliedRows.length > 0 && !isDeepStrictEqual(state, stored)
    )
    .map(({ state }) => state);
  return { changedProducts, entries, errors };
}

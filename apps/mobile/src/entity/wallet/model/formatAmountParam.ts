import { amountSchema, type Currency, formatAmount } from '@qamariya/contracts/money';

/** Converts a route parameter in minor units to the text of an `AmountEntry`. Invalid input gives "". */
export function formatAmountParam(param: string | undefined, currency: Currency): string {
  const amount = amountSchema.safeParse(Number(param)).data;
  return amount === undefined ? '' : formatAmount(amount, currency);
}

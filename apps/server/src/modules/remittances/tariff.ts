import type { Tariff } from '@qamariya/contracts/remittances';

import { getSettings } from '#modules/settings';
import type { Executor } from '#platform';

const FEE_BASIS_POINTS = 50;
const MINIMUM_FEE_YER = 100;

/** Returns the fee rule of the own network. */
export async function getTariff(executor: Executor): Promise<Tariff> {
  const { minimumFeeUsd, minimumFeeSar } = await getSettings(executor);
  return {
    feeBasisPoints: FEE_BASIS_POINTS,
    minimumFees: { YER: MINIMUM_FEE_YER, USD: minimumFeeUsd, SAR: minimumFeeSar },
  };
}

import { CURRENCY_DECIMALS, formatDecimal } from '../money';
import { SETTING_DEFINITIONS, type SettingDefinition, type SettingKey } from './definitions';

const UNIT_DECIMALS: Record<SettingDefinition['unit'], number> = {
  ...CURRENCY_DECIMALS,
  basisPoints: 2,
  days: 0,
  hours: 0,
  minutes: 0,
  count: 0,
};

/** A setting is stored as the typed number scaled by 10 to this power. */
export function getSettingDecimals(key: SettingKey): number {
  return UNIT_DECIMALS[SETTING_DEFINITIONS[key].unit];
}

/** Formats a stored value as an operator types it, such as "0.25" for 25 cents. */
export function formatSettingValue(key: SettingKey, value: number): string {
  return formatDecimal(value, getSettingDecimals(key));
}

import { parseDecimal } from '@qamariya/contracts/money';
import {
  formatSettingValue,
  getSettingDecimals,
  SETTING_DEFINITIONS,
  type SettingKey,
} from '@qamariya/contracts/settings';
import { rejectValue } from '@qamariya/contracts/validation';
import { z } from 'zod';

/** Turns the typed text into the stored value, within the bounds of the setting. */
export function createSettingFormSchema(
  key: SettingKey
): z.ZodType<{ value: number }, { value: string }> {
  const { min, max } = SETTING_DEFINITIONS[key];
  const [minText, maxText] = [min, max].map((bound) => formatSettingValue(key, bound));
  const outOfRange = {
    en: `Enter a value from ${minText} to ${maxText}`,
    ar: `أدخل قيمة من ${minText} إلى ${maxText}`,
  };

  return z.object({
    value: z.string().transform((text, payload) => {
      const { value, error } = parseDecimal(text, getSettingDecimals(key));
      if (error) return rejectValue(payload, error);
      return value < min || value > max ? rejectValue(payload, outOfRange) : value;
    }),
  });
}

import { z } from 'zod';

import { normalizeDigits } from '../text';

export const PIN_MIN_LENGTH = 4;
export const PIN_MAX_LENGTH = 6;

/** The hex SHA-256 of `buildPinPreimage(pin)`. It is as secret as the PIN. */
export const pinDigestSchema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/);

export function buildPinPreimage(pin: string): string {
  return `qamariya-pin:${normalizeDigits(pin)}`;
}

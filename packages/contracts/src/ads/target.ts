import { z } from 'zod';

import { idSchema } from '../http';
import { describeIssue } from '../validation';

/** The screens that an ad can open. Each is the route `/<name>`. */
export const AD_SCREENS = [
  'store',
  'send',
  'receive',
  'transfer',
  'bills',
  'bundles',
  'exchange',
] as const;
export type AdScreen = (typeof AD_SCREENS)[number];

export type AdTarget =
  { type: 'screen'; name: AdScreen } | { type: 'shop' | 'product'; id: string };

const RECORD_PREFIXES = { shop: '/shops/', product: '/products/' };

/** Returns the app route of `target`, which is the form that the API carries. */
export function buildAdTarget(target: AdTarget): string {
  return target.type === 'screen' ? `/${target.name}` : RECORD_PREFIXES[target.type] + target.id;
}

/** Returns `undefined` for any other route or address, so an ad cannot prefill a payment. */
export function parseAdTarget(path: string): AdTarget | undefined {
  for (const type of ['shop', 'product'] as const) {
    const prefix = RECORD_PREFIXES[type];
    const id = idSchema.safeParse(path.slice(prefix.length)).data;
    if (id && path.startsWith(prefix)) return { type, id };
  }
  const name = AD_SCREENS.find((screen) => path === `/${screen}`);
  return name && { type: 'screen', name };
}

export const adTargetSchema = z
  .string()
  .max(100)
  .refine(
    (path) => parseAdTarget(path) !== undefined,
    describeIssue({
      en: 'Choose a screen, shop or product of this app',
      ar: 'اختر شاشة أو متجراً أو منتجاً من التطبيق',
    })
  );

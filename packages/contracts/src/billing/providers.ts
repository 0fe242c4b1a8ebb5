import { z } from 'zod';

import { createPageSchema, defineEndpoint } from '../http';
import { amountSchema } from '../money';
import { createLocalizedInputSchema, createTextSchema } from '../text';
import { describeIssue } from '../validation';
import { patternsSchema } from './account-number';

export const PROVIDER_KINDS = ['mobile', 'fixed_line', 'internet'] as const;
export type ProviderKind = (typeof PROVIDER_KINDS)[number];

export const providerIdSchema = createTextSchema({ max: 40 }).refine(
  (id) => /^[a-z0-9-]+$/.test(id),
  describeIssue({
    en: 'Use small Latin letters, digits and hyphens only',
    ar: 'استخدم حروفاً لاتينية صغيرة وأرقاماً وشرطات فقط',
  })
);

const providerTermsSchema = z
  .object({
    name: createLocalizedInputSchema({ max: 40 }),
    kind: z.enum(PROVIDER_KINDS),
    patterns: patternsSchema,
    minAmount: amountSchema,
    maxAmount: amountSchema,
    active: z.boolean(),
  })
  .refine(({ minAmount, maxAmount }) => minAmount <= maxAmount, {
    path: ['maxAmount'],
    ...describeIssue({
      en: 'The largest payment cannot be below the smallest',
      ar: 'لا يمكن أن يقل أكبر مبلغ عن أصغر مبلغ',
    }),
  });

export const providerSchema = providerTermsSchema.safeExtend({ id: providerIdSchema });
export type Provider = z.infer<typeof providerSchema>;

export const providerEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/bills/providers',
    summary: 'List the providers whose bills can be paid. Empty when no biller is connected',
    access: 'public',
    response: createPageSchema(providerSchema.safeExtend({ hasBundles: z.boolean() })),
  }),
  listManaged: defineEndpoint({
    method: 'GET',
    path: '/admin/providers',
    summary: 'List all providers, including inactive ones',
    access: 'operator',
    response: createPageSchema(providerSchema).extend({ hasBiller: z.boolean() }),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/admin/providers',
    summary: 'Add a provider',
    access: 'operator',
    body: providerSchema,
    response: providerSchema,
  }),
  update: defineEndpoint({
    method: 'PUT',
    path: '/admin/providers/:id',
    summary: 'Edit a provider',
    access: 'operator',
    params: z.object({ id: providerIdSchema }),
    body: providerTermsSchema,
    response: providerSchema,
  }),
};

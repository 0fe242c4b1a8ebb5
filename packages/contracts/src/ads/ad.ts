import { z } from 'zod';

import { governorateSchema } from '../geography';
import { idSchema, type Wire } from '../http';
import type { Transition } from '../state-machine';
import { createDigitsSchema, createTextSchema } from '../text';
import { timestampSchema } from '../time';

export const AD_STATUSES = ['pending', 'live', 'ended', 'rejected'] as const;
type AdStatus = (typeof AD_STATUSES)[number];

/** Matched against the country of residence. */
export const AD_AUDIENCES = ['both', 'inside', 'abroad'] as const;
export type AdAudience = (typeof AD_AUDIENCES)[number];

/** The actions that close an ad and settle its budget. */
export const AD_END_CAUSES = ['reject', 'stop', 'remove', 'expire', 'exhaust'] as const;
export type AdEndCause = (typeof AD_END_CAUSES)[number];

const AD_ACTIONS = ['approve', ...AD_END_CAUSES] as const;
export type AdAction = (typeof AD_ACTIONS)[number];
export type AdActor = 'advertiser' | 'operator' | 'system';

export const AD_TRANSITIONS: readonly Transition<AdStatus, AdAction, AdActor>[] = [
  { from: 'pending', action: 'approve', actors: ['operator'], to: 'live' },
  { from: 'pending', action: 'reject', actors: ['operator'], to: 'rejected' },
  { from: 'pending', action: 'stop', actors: ['advertiser'], to: 'ended' },
  { from: 'pending', action: 'expire', actors: ['system'], to: 'ended' },
  { from: 'live', action: 'stop', actors: ['advertiser'], to: 'ended' },
  { from: 'live', action: 'remove', actors: ['operator'], to: 'ended' },
  { from: 'live', action: 'expire', actors: ['system'], to: 'ended' },
  { from: 'live', action: 'exhaust', actors: ['system'], to: 'ended' },
];

export const companyInputSchema = z.object({
  name: createTextSchema({ min: 2, max: 60 }),
  registrationNumber: createDigitsSchema(/^\d[\d/]{0,28}\d$/, {
    en: 'Enter the number as it is on the commercial register',
    ar: 'اكتب الرقم كما في السجل التجاري',
  }),
  governorate: governorateSchema,
});

export const companySchema = z.object({
  name: z.string(),
  registrationNumber: z.string(),
  governorate: governorateSchema,
});
export type Company = z.infer<typeof companySchema>;

/** An ad as its audience sees it. */
export const feedAdSchema = z.object({
  id: idSchema,
  /** Null after the advertiser's erasure. */
  imageRef: idSchema.nullable(),
  title: z.string(),
  companyName: z.string(),
  /** An app route. See `parseAdTarget`. */
  target: z.string(),
});
export type FeedAd = Wire<typeof feedAdSchema>;

export const adSchema = feedAdSchema.extend({
  advertiserId: idSchema,
  /** With `end`: inclusive Asia/Aden dates. */
  start: z.string(),
  end: z.string(),
  audience: z.enum(AD_AUDIENCES),
  budget: z.int(),
  /** Fixed when the ad is submitted. */
  pricePerThousand: z.int(),
  spent: z.int(),
  impressions: z.int(),
  clicks: z.int(),
  status: z.enum(AD_STATUSES),
  endCause: z.enum(AD_END_CAUSES).nullable(),
  /** Why an operator rejected or removed the ad. */
  reason: z.string().nullable(),
  actions: z.array(z.enum(AD_ACTIONS)),
  createdAt: timestampSchema,
  approvedAt: timestampSchema.nullable(),
});
export type Ad = Wire<typeof adSchema>;

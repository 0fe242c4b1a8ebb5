import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  emptySchema,
  idParamsSchema,
  idSchema,
  timePageQuerySchema,
  type Wire,
} from '../http';
import { paymentFields } from '../ledger';
import { defineQueue, reasonSchema } from '../queues';
import { createTextSchema } from '../text';
import { dateSchema } from '../time';
import { AD_AUDIENCES, adSchema, companyInputSchema, companySchema, feedAdSchema } from './ad';
import { MAX_AD_BUDGET, MIN_AD_BUDGET } from './limits';
import { adTargetSchema } from './target';

export const MAX_REPORT_SIZE = 20;

export const adInputSchema = z.object({
  imageRef: idSchema,
  title: createTextSchema({ min: 2, max: 60 }),
  target: adTargetSchema,
  start: dateSchema,
  end: dateSchema,
  audience: z.enum(AD_AUDIENCES).default('both'),
  budget: z.int().min(MIN_AD_BUDGET).max(MAX_AD_BUDGET),
});

/** One impression of an ad, and whether the user also opened its target. */
const adReportSchema = z.object({ adId: idSchema, clicked: z.boolean() });
export type AdReport = z.infer<typeof adReportSchema>;

export const adEndpoints = {
  getCompany: defineEndpoint({
    method: 'GET',
    path: '/advertiser',
    summary: 'Get the company that the caller advertises for',
    access: 'subscriber',
    response: z.object({ company: companySchema.nullable(), isSuspended: z.boolean() }),
  }),
  saveCompany: defineEndpoint({
    method: 'PUT',
    path: '/advertiser',
    summary: 'Register a company and become an advertiser, or correct its details',
    access: 'subscriber',
    body: companyInputSchema,
    response: companySchema,
  }),
  listFeed: defineEndpoint({
    method: 'GET',
    path: '/ads/feed',
    summary: 'List the ads to show to the caller now',
    access: 'subscriber',
    response: createPageSchema(feedAdSchema),
  }),
  report: defineEndpoint({
    method: 'POST',
    path: '/ads/reports',
    summary: 'Report a batch of impressions and clicks. Each counts once per user and day',
    access: 'subscriber',
    body: z.object({ reports: z.array(adReportSchema).min(1).max(MAX_REPORT_SIZE) }),
    response: emptySchema,
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/ads',
    summary: 'Submit an ad for review and hold its budget',
    access: 'advertiser',
    idempotency: 'required',
    body: adInputSchema.extend({
      ...paymentFields,
      /** The price that the advertiser agreed to. Another is refused with `ad_price_changed`. */
      expectedPricePerThousand: z.int().min(0).optional(),
    }),
    response: adSchema,
  }),
  list: defineEndpoint({
    method: 'GET',
    path: '/ads',
    summary: 'List the caller’s ads, newest first',
    access: 'subscriber',
    query: timePageQuerySchema,
    response: createPageSchema(adSchema),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/ads/:id',
    summary: 'Get an ad of the caller with its daily statistics',
    access: 'subscriber',
    params: idParamsSchema,
    response: adSchema.extend({
      /** False while the target shop is closed or the target product is archived. */
      isTargetAvailable: z.boolean(),
      /** The latest days on which the ad could be shown, oldest first. */
      days: z.array(z.object({ date: z.string(), impressions: z.int(), clicks: z.int() })),
    }),
  }),
  stop: defineEndpoint({
    method: 'POST',
    path: '/ads/:id/stop',
    summary: 'Stop an ad and refund its unspent budget',
    access: 'advertiser',
    idempotency: 'optional',
    params: idParamsSchema,
    response: adSchema,
  }),
  remove: defineEndpoint({
    method: 'POST',
    path: '/admin/ads/:id/remove',
    summary: 'Take down a live ad and refund its unspent budget',
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ reason: reasonSchema }),
    response: adSchema,
  }),
};

export const adQueue = defineQueue({
  name: 'ads',
  title: { en: 'Ads', ar: 'الإعلانات' },
  details: z.object({
    ad: adSchema,
    company: companySchema.nullable(),
    advertiserName: z.string(),
  }),
});
export type AdCaseDetails = Wire<typeof adQueue.details>;

import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  defineRefusal,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  type Wire,
} from '../http';
import type { LocalizedText } from '../language';
import { createTextSchema } from '../text';
import { timestampSchema } from '../time';

export const CASE_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

/** The fields that the cases of every operator queue share. */
export const queueCaseSchema = z.object({
  id: idSchema,
  title: z.string(),
  subtitle: z.string().nullable(),
  status: z.enum(CASE_STATUSES),
  reason: z.string().nullable(),
  flagCount: z.int().optional(),
  /** Set on a case that takes several decisions. It changes with each of them. */
  version: z.string().optional(),
  createdAt: timestampSchema,
});
export type QueueCase = Wire<typeof queueCaseSchema>;

export const queueQuerySchema = pageQuerySchema.extend({
  state: z.enum(['open', 'decided']).default('open'),
  q: createTextSchema({ min: 0, max: 100 }).optional(),
});
export type QueueQuery = z.output<typeof queueQuerySchema>;

export const reasonSchema = createTextSchema({ max: 500, multiline: true });

const listTemplate = {
  method: 'GET',
  access: 'operator',
  query: queueQuerySchema,
  response: createPageSchema(queueCaseSchema),
} as const;
const getTemplate = { method: 'GET', access: 'operator', params: idParamsSchema } as const;
const approveTemplate = {
  method: 'POST',
  access: 'operator',
  params: idParamsSchema,
  body: z.object({
    reason: createTextSchema({ min: 0, max: 500, multiline: true }).optional(),
    version: createTextSchema({ max: 40 }).optional(),
  }),
  response: queueCaseSchema.pick({ id: true, status: true }),
} as const;
const rejectTemplate = {
  ...approveTemplate,
  body: approveTemplate.body.extend({ reason: reasonSchema }),
} as const;

type Located<Template> = Template & { path: string; summary: string };

interface QueueDeclaration<Details extends z.ZodType> {
  name: string;
  title: LocalizedText;
  /** What an operator needs, beyond `queueCaseSchema`, to decide one case. */
  details: Details;
}

export interface QueueContract<
  Details extends z.ZodType = z.ZodType,
> extends QueueDeclaration<Details> {
  list: Located<typeof listTemplate>;
  get: Located<typeof getTemplate> & {
    response: z.ZodType<
      z.output<typeof queueCaseSchema> & { details: z.output<Details> },
      QueueCase & { details: Wire<Details> }
    >;
  };
  approve: Located<typeof approveTemplate>;
  reject: Located<typeof rejectTemplate>;
}

/** Declares the four endpoints of an operator queue under `/admin/<name>`. */
export function defineQueue<Details extends z.ZodType>(
  declaration: QueueDeclaration<Details>
): QueueContract<Details> {
  const { name, details } = declaration;
  const path = `/admin/${name}`;
  const response: z.ZodType = queueCaseSchema.extend({ details });
  return {
    ...declaration,
    list: { ...listTemplate, path, summary: `List the cases of the ${name} queue` },
    get: {
      ...getTemplate,
      path: `${path}/:id`,
      summary: `Get a case of the ${name} queue`,
      response: response as QueueContract<Details>['get']['response'],
    },
    approve: { ...approveTemplate, path: `${path}/:id/approve`, summary: `Approve a ${name} case` },
    reject: { ...rejectTemplate, path: `${path}/:id/reject`, summary: `Reject a ${name} case` },
  };
}

const queueSummarySchema = z.object({
  name: z.string(),
  openCount: z.int(),
  oldestAt: timestampSchema.nullable(),
});
export type QueueSummary = Wire<typeof queueSummarySchema>;

export const queueEndpoints = {
  listSummaries: defineEndpoint({
    method: 'GET',
    path: '/admin/queues',
    summary: 'Get the open count and oldest case of every queue',
    access: 'operator',
    response: createPageSchema(queueSummarySchema),
  }),
};

export const queueRefusals = {
  alreadyDecided: defineRefusal('already_decided', 409, {
    en: 'This case has already been decided',
    ar: 'سبق البتّ في هذا الطلب',
  }),
  ownCase: defineRefusal('own_case', 403, {
    en: 'Another operator must handle a case that involves you',
    ar: 'هذا الطلب يخصّك، ويجب أن يتولاه موظف آخر',
  }),
};

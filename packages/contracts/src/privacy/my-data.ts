import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  fileSchema,
  idSchema,
  pageQuerySchema,
  type Wire,
} from '../http';
import { pinDigestSchema } from '../identity';
import { timestampSchema } from '../time';
import { VERIFICATION_ITEMS } from '../verification';

const privateFileSchema = z.object({
  id: idSchema,
  isVideo: z.boolean(),
  /** Null for a file that is not part of an identity application. */
  item: z.enum(VERIFICATION_ITEMS).nullable(),
  createdAt: timestampSchema,
});
export type PrivateFile = Wire<typeof privateFileSchema>;

export const privacyEndpoints = {
  getSummary: defineEndpoint({
    method: 'GET',
    path: '/me/data',
    summary: 'Count the private files, devices and operator views of the account',
    access: 'subscriber',
    response: z.object({
      photoCount: z.int(),
      videoCount: z.int(),
      deviceCount: z.int(),
      lastViewedAt: timestampSchema.nullable(),
    }),
  }),
  listFiles: defineEndpoint({
    method: 'GET',
    path: '/me/data/files',
    summary: 'List the private photos and videos of the account',
    access: 'subscriber',
    query: pageQuerySchema,
    response: createPageSchema(privateFileSchema),
  }),
  listViews: defineEndpoint({
    method: 'GET',
    path: '/me/data/views',
    summary: 'List the times that an operator opened the identity details or a private file',
    access: 'subscriber',
    query: pageQuerySchema,
    response: createPageSchema(
      z.object({
        id: idSchema,
        isFile: z.boolean(),
        item: privateFileSchema.shape.item,
        viewedAt: timestampSchema,
      })
    ),
  }),
  exportData: defineEndpoint({
    method: 'POST',
    path: '/me/data/export',
    summary: 'Download all data and files of the account as a ZIP archive',
    access: 'subscriber',
    body: z.object({ pinDigest: pinDigestSchema }),
    response: fileSchema,
  }),
};

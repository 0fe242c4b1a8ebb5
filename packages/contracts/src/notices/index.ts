import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  emptySchema,
  idSchema,
  timePageQuerySchema,
  type Wire,
} from '../http';
import { timestampSchema } from '../time';

/** The kinds that a user can switch off. */
export const OPTIONAL_NOTICE_KINDS = [
  'money',
  'remittance',
  'bill',
  'order',
  'job',
  'shop',
  'ad',
  'account',
] as const;

export const NOTICE_KINDS = [...OPTIONAL_NOTICE_KINDS, 'security'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** Counting stops here, so that the count costs the same for every inbox. */
export const MAX_UNREAD_COUNT = 100;

const noticeSchema = z.object({
  id: idSchema,
  kind: z.enum(NOTICE_KINDS),
  /** In the language of Accept-Language. */
  text: z.string(),
  /** The app route that the notice opens. */
  path: z.string(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type InboxNotice = Wire<typeof noticeSchema>;

const preferencesSchema = z.object({ mutedKinds: z.array(z.enum(NOTICE_KINDS)) });

export const noticeEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/notices',
    summary: 'List notices of the kinds that are not muted, newest first',
    access: 'subscriber',
    query: timePageQuerySchema,
    response: createPageSchema(noticeSchema),
  }),
  getUnreadCount: defineEndpoint({
    method: 'GET',
    path: '/notices/unread-count',
    summary: `Count unread notices, up to ${MAX_UNREAD_COUNT}`,
    access: 'subscriber',
    response: z.object({
      unreadCount: z.int(),
      /** The newest notice, even if it is read or muted. It changes when the user's data does. */
      newestId: idSchema.nullable(),
    }),
  }),
  markRead: defineEndpoint({
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark a notice and all older ones as read',
    access: 'subscriber',
    body: z.object({ newestId: idSchema }),
    response: emptySchema,
  }),
  getPreferences: defineEndpoint({
    method: 'GET',
    path: '/notices/preferences',
    summary: 'Get the muted kinds of notice',
    access: 'subscriber',
    response: preferencesSchema,
  }),
  updatePreference: defineEndpoint({
    method: 'PATCH',
    path: '/notices/preferences',
    summary: 'Mute or unmute one kind of notice',
    access: 'subscriber',
    body: z.object({ kind: z.enum(OPTIONAL_NOTICE_KINDS), muted: z.boolean() }),
    response: preferencesSchema,
  }),
};

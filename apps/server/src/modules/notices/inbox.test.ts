import {
  MAX_UNREAD_COUNT,
  noticeEndpoints,
  OPTIONAL_NOTICE_KINDS,
} from '@qamariya/contracts/notices';
import { beforeEach, describe, expect, it } from 'vitest';

import { runTransaction } from '#platform';
import { createAccount, setUpTestServer } from '#test';

import { sendNotice } from './send-notice';

const server = setUpTestServer();
let reader;

beforeEach(async () => {
  // A verified account would start with a notice about its verification.
  reader = await createAccount(server, { verified: false });
});

/** Sends one notice per text, all with the same timestamp. */
function sendNotices(texts, kind = 'money') {
  server.clock.advance(1);
  return runTransaction(server.context, (tx) => {
    for (const text of texts)
      sendNotice(tx, {
        userId: reader.id,
        kind,
        text: { en: text, ar: `إشعار ${text}` },
        path: '/',
      });
  });
}

async function listTexts(options) {
  const { items } = await reader.call(noticeEndpoints.list, options);
  return items.map((notice) => notice.text);
}

async function getUnreadCount() {
  return (await reader.call(noticeEndpoints.getUnreadCount)).unreadCount;
}

async function markNoticeRead(text, account = reader) {
  const { items } = await reader.call(noticeEndpoints.list);
  const newestId = items.find((notice) => notice.text === text).id;
  await account.call(noticeEndpoints.markRead, { body: { newestId } });
}

function setMuted(kind, muted) {
  return reader.call(noticeEndpoints.updatePreference, { body: { kind, muted } });
}

describe('GET /notices', () => {
  it('uses the language of the request', async () => {
    await sendNotices(['1']);
    expect(await listTexts({ language: 'ar' })).toEqual(['إشعار 1']);
  });

  it('pages through notices that share a timestamp', async () => {
    await sendNotices(['1', '2', '3']);
    const { nextCursor } = await reader.call(noticeEndpoints.list, { query: { limit: 1 } });
    expect(await listTexts({ query: { cursor: nextCursor } })).toEqual(['2', '1']);
  });

  it('omits the notices of other users', async () => {
    await sendNotices(['private']);
    reader = await createAccount(server, { verified: false });
    expect(await listTexts()).not.toContain('private');
  });
});

describe('the unread count', () => {
  it('keeps a notice that is newer than the one marked read', async () => {
    await sendNotices(['seen']);
    await sendNotices(['unseen']);
    await markNoticeRead('seen');
    expect(await getUnreadCount()).toBe(1);
  });

  it('does not rise when a stale device marks an older notice', async () => {
    await sendNotices(['older']);
    await sendNotices(['newer']);
    await markNoticeRead('newer');
    await markNoticeRead('older');
    expect(await getUnreadCount()).toBe(0);
  });

  it('stops at the maximum', async () => {
    await sendNotices(Array.from({ length: MAX_UNREAD_COUNT + 5 }, (_, index) => String(index)));
    expect(await getUnreadCount()).toBe(MAX_UNREAD_COUNT);
  });

  it('identifies the newest notice above the maximum count', async () => {
    await sendNotices(Array(MAX_UNREAD_COUNT).fill('older'));
    await sendNotices(['newest']);
    const { items } = await reader.call(noticeEndpoints.list);
    const { newestId } = await reader.call(noticeEndpoints.getUnreadCount);
    expect(newestId).toBe(items[0].id);
  });

  it('cannot be changed with the notice of another user', async () => {
    await sendNotices(['private']);
    await expect(markNoticeRead('private', await createAccount(server))).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('a muted kind', () => {
  beforeEach(async () => {
    await setMuted('order', true);
    await sendNotices(['order'], 'order');
    await sendNotices(['money']);
  });

  it('is left out of the inbox', async () => {
    expect(await listTexts()).toEqual(['money']);
  });

  it('is left out of the unread count', async () => {
    expect(await getUnreadCount()).toBe(1);
  });

  it('still changes newestId', async () => {
    const previousReply = await reader.call(noticeEndpoints.getUnreadCount);
    await sendNotices(['second order'], 'order');
    const { newestId } = await reader.call(noticeEndpoints.getUnreadCount);
    expect(newestId).not.toBe(previousReply.newestId);
  });

  it('returns to the inbox when unmuted', async () => {
    await setMuted('order', false);
    expect(await listTexts()).toEqual(['money', 'order']);
  });

  it('cannot be security', async () => {
    await expect(setMuted('security', true)).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('survives concurrent changes of other kinds', async () => {
    await Promise.all(OPTIONAL_NOTICE_KINDS.map((kind) => setMuted(kind, true)));
    const { mutedKinds } = await reader.call(noticeEndpoints.getPreferences);
    expect(mutedKinds.toSorted()).toEqual(OPTIONAL_NOTICE_KINDS.toSorted());
  });
});

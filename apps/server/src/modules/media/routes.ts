import { mediaEndpoints } from '@qamariya/contracts/media';
import { HOUR_MS } from '@qamariya/contracts/time';

import { consumeRateLimit, defineRoute, type RateLimit, type Route } from '#platform';

import { saveDocumentPhoto, saveVideo, viewDocument } from './documents';
import { listPhotoIssues } from './photo-issues';
import { readPhoto, savePhoto } from './photos';

const UPLOAD_LIMIT: RateLimit = { name: 'upload', maxAttempts: 300, windowMs: HOUR_MS };
const VIDEO_UPLOAD_LIMIT: RateLimit = { name: 'video-upload', maxAttempts: 20, windowMs: HOUR_MS };

export const routes: Route[] = [
  defineRoute(mediaEndpoints.uploadPhoto, async ({ context, session, file }) => {
    await consumeRateLimit(context, UPLOAD_LIMIT, session.userId);
    return { id: await savePhoto(context, session.userId, file) };
  }),
  defineRoute(mediaEndpoints.uploadDocument, async ({ context, session, file }) => {
    await consumeRateLimit(context, UPLOAD_LIMIT, session.userId);
    return { id: await saveDocumentPhoto(context, session.userId, file) };
  }),
  defineRoute(mediaEndpoints.uploadIdentityPhoto, async ({ context, session, file }) => {
    await consumeRateLimit(context, UPLOAD_LIMIT, session.userId);
    const id = await saveDocumentPhoto(context, session.userId, file);
    return { id, issues: await listPhotoIssues(file) };
  }),
  defineRoute(mediaEndpoints.uploadVideo, async ({ context, session, file }) => {
    await consumeRateLimit(context, VIDEO_UPLOAD_LIMIT, session.userId);
    return { id: await saveVideo(context, session.userId, file) };
  }),
  defineRoute(mediaEndpoints.getPhoto, ({ context, params }) =>
    readPhoto(context, params.id, params.size)
  ),
  defineRoute(mediaEndpoints.getDocument, ({ context, session, params }) =>
    viewDocument(context, session, params.id)
  ),
];

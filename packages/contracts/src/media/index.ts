import { z } from 'zod';

import { defineEndpoint, defineRefusal, fileSchema, idParamsSchema } from '../http';

export const MAX_PHOTO_BYTES = 1_000_000;
export const MAX_PHOTO_PIXELS = 25_000_000;
export const MAX_VIDEO_BYTES = 15_000_000;
export const MIN_VIDEO_SECONDS = 2;
export const MAX_VIDEO_SECONDS = 10;

const photoIssueSchema = z.enum(['dark', 'blurred', 'small']);
export type PhotoIssue = z.infer<typeof photoIssueSchema>;

/** The longest edge, in pixels, of each stored rendition of a public photo. */
export const PHOTO_EDGES = { thumbnail: 360, full: 1200 } as const;
export type PhotoSize = keyof typeof PHOTO_EDGES;

export const mediaEndpoints = {
  uploadPhoto: defineEndpoint({
    method: 'POST',
    path: '/media/photos',
    summary: 'Upload a public photo, such as a product picture',
    access: 'subscriber',
    upload: { maxBytes: MAX_PHOTO_BYTES },
    response: idParamsSchema,
  }),
  getPhoto: defineEndpoint({
    method: 'GET',
    path: '/media/photos/:id/:size',
    summary: 'Get a public photo as cacheable WebP',
    access: 'public',
    params: idParamsSchema.extend({ size: z.enum(['thumbnail', 'full']) }),
    response: fileSchema,
  }),
  uploadDocument: defineEndpoint({
    method: 'POST',
    path: '/media/documents',
    summary: 'Upload a private photo, stored encrypted',
    access: 'subscriber',
    upload: { maxBytes: MAX_PHOTO_BYTES },
    response: idParamsSchema,
  }),
  uploadIdentityPhoto: defineEndpoint({
    method: 'POST',
    path: '/media/identity-photos',
    summary: 'Upload a private photo and get the issues that may make it unreadable',
    access: 'subscriber',
    upload: { maxBytes: MAX_PHOTO_BYTES },
    response: idParamsSchema.extend({ issues: z.array(photoIssueSchema) }),
  }),
  uploadVideo: defineEndpoint({
    method: 'POST',
    path: '/media/videos',
    summary: 'Upload a private video, stored encrypted',
    access: 'subscriber',
    upload: { maxBytes: MAX_VIDEO_BYTES },
    response: idParamsSchema,
  }),
  getDocument: defineEndpoint({
    method: 'GET',
    path: '/media/documents/:id',
    summary: 'Get a private file as its owner or an operator',
    access: 'subscriber',
    params: idParamsSchema,
    response: fileSchema,
  }),
};

export const mediaRefusals = {
  unsupportedPhoto: defineRefusal('unsupported_photo', 415, {
    en: 'This file is not a readable JPEG, PNG or WebP photo',
    ar: 'هذا الملف ليس صورة صالحة بصيغة JPEG أو PNG أو WebP',
  }),
  tooManyPixels: defineRefusal('too_many_pixels', 413, {
    en: `The photo is larger than ${MAX_PHOTO_PIXELS / 1_000_000} megapixels`,
    ar: `أبعاد الصورة أكبر من ${MAX_PHOTO_PIXELS / 1_000_000} ميجابكسل`,
  }),
  unsupportedVideo: defineRefusal('unsupported_video', 415, {
    en: 'This file is not a readable MP4, MOV or WebM video',
    ar: 'هذا الملف ليس فيديو صالحاً بصيغة MP4 أو MOV أو WebM',
  }),
  invalidVideoDuration: defineRefusal('invalid_video_duration', 422, {
    en: `The video must be ${MIN_VIDEO_SECONDS} to ${MAX_VIDEO_SECONDS} seconds long`,
    ar: `يجب أن تكون مدة الفيديو من ${MIN_VIDEO_SECONDS} إلى ${MAX_VIDEO_SECONDS} ثوانٍ`,
  }),
  fileMissing: defineRefusal('file_missing', 422, {
    en: 'A file is no longer available. Add it again',
    ar: 'أحد الملفات لم يعد متاحاً. أضفه مرة أخرى',
  }),
};

import { z } from 'zod';

import { defineEndpoint, defineRefusal, fileSchema, idParamsSchema } from '../http';

export const MAX_PHOTO_BYTES = 1_000_000;
export const MAX_PHOTO_PIXELS = 25_000_000;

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
  fileMissing: defineRefusal('file_missing', 422, {
    en: 'A file is no longer available. Add it again',
    ar: 'أحد الملفات لم يعد متاحاً. أضفه مرة أخرى',
  }),
};

import { z } from 'zod';

import { defineEndpoint, emptySchema } from '../http';
import { createDigitsSchema, phoneSchema } from '../text';
import { noticeVersionSchema } from './consent';
import { deviceInfoSchema } from './devices';
import { pinDigestSchema } from './pin';
import { userSchema } from './user';

export const OTP_LENGTH = 6;
export const OTP_RESEND_SECONDS = 60;

const otpSchema = createDigitsSchema(/^\d{6}$/, {
  en: 'Enter the 6-digit code',
  ar: 'أدخل الرمز المكوّن من 6 أرقام',
});

export const identityEndpoints = {
  requestOtp: defineEndpoint({
    method: 'POST',
    path: '/auth/otp',
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    body: z.object({ phone: phoneSchema }),
    response: emptySchema,
  }),
  checkOtp: defineEndpoint({
    method: 'POST',
    path: '/auth/otp/check',
    summary: 'Check a sign-in code without consuming it',
    access: 'public',
    body: z.object({ phone: phoneSchema, code: otpSchema }),
    response: z.object({ hasAccount: z.boolean() }),
  }),
  verify: defineEndpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Sign in, creating the account when the number is new',
    access: 'public',
    body: z.object({
      phone: phoneSchema,
      code: otpSchema,
      pinDigest: pinDigestSchema,
      device: deviceInfoSchema.optional(),
      /** The version of the privacy notice that the user accepts by signing in. */
      noticeVersion: noticeVersionSchema.optional(),
    }),
    response: z.object({ token: z.string(), user: userSchema }),
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the current session',
    access: 'subscriber',
    response: emptySchema,
  }),
  getProfile: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'subscriber',
    response: userSchema,
  }),
  updateProfile: defineEndpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Set the language of SMS messages, or give or withdraw a consent',
    access: 'subscriber',
    body: userSchema
      .pick({ lang: true, crashReports: true, adMeasurement: true })
      .extend({ noticeVersion: noticeVersionSchema })
      .partial(),
    response: userSchema,
  }),
  changePin: defineEndpoint({
    method: 'POST',
    path: '/me/pin',
    summary: 'Change the PIN and end all other sessions',
    access: 'subscriber',
    body: z.object({ pinDigest: pinDigestSchema, newPinDigest: pinDigestSchema }),
    response: emptySchema,
  }),
};

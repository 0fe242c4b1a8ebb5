import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  type Wire,
} from '../http';
import { createTextSchema } from '../text';
import { timestampSchema } from '../time';

export const MAX_DEVICE_TEXT_LENGTH = 60;

const deviceTextSchema = createTextSchema({ min: 0, max: MAX_DEVICE_TEXT_LENGTH });

export const deviceInfoSchema = z.object({
  /** A random id that the app creates once per installation. */
  installationId: idSchema,
  model: deviceTextSchema,
  system: deviceTextSchema,
  appVersion: deviceTextSchema,
});
export type DeviceInfo = z.output<typeof deviceInfoSchema>;

const deviceSchema = z.object({
  id: idSchema,
  /** Empty when the client did not describe itself. */
  model: z.string(),
  system: z.string(),
  appVersion: z.string(),
  lastSignInAt: timestampSchema,
  isCurrent: z.boolean(),
  isSignedIn: z.boolean(),
});
export type Device = Wire<typeof deviceSchema>;

export const deviceEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/me/devices',
    summary: 'List the devices that have signed in to the account',
    access: 'subscriber',
    query: pageQuerySchema,
    response: createPageSchema(deviceSchema),
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/me/devices/:id/sign-out',
    summary: 'End the sessions of a device',
    access: 'subscriber',
    params: idParamsSchema,
    response: emptySchema,
  }),
};

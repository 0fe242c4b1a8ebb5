import type { Feature } from '#platform';

import { personalData } from './personal-data';
import { routes } from './routes';
import { sendSmsJob, undeliveredSmsSweep } from './sms';

export { type Notice, sendNotice } from './send-notice';
export { enqueueSms } from './sms';

export const noticesFeature: Feature = {
  routes,
  jobs: [sendSmsJob],
  sweeps: [undeliveredSmsSweep],
  personalData,
};

import type { Feature } from '#platform';

import { personalData } from './personal-data';
import { routes } from './routes';
import { smsSweep } from './sms';

export { appendReason } from './append-reason';
export { sendNotice } from './send-notice';
export { enqueueSms, sendDueSms } from './sms';

export const noticesFeature: Feature = {
  routes,
  sweeps: [smsSweep],
  personalData,
};

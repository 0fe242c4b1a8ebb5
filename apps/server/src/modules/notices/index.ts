import type { Feature } from '#platform';

import { personalData } from './personal-data';
import { sendSmsJob } from './sms';

export { type Notice, sendNotice } from './send-notice';
export { enqueueSms } from './sms';

export const noticesFeature: Feature = { jobs: [sendSmsJob], personalData };

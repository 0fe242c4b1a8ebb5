import type { Feature } from '#platform';

import { activitySources, holdings } from './accounting';
import { expiredAdsSweep } from './close-ad';
import { personalData } from './personal-data';
import { queue } from './queue';
import { pastViewsSweep } from './record-reports';
import { routes } from './routes';

export { isAdOpen } from './ad-rows';

export const adsFeature: Feature = {
  routes,
  queues: [queue],
  sweeps: [expiredAdsSweep, pastViewsSweep],
  activitySources,
  holdings,
  personalData,
};

import type { Feature } from '#platform';

import { routes } from './routes';

export {
  cachedPartners,
  createPartner,
  getActivePartner,
  getPartner,
  type PartnerRow,
  updatePartner,
} from './partners';
export { sendPartnerMessage, verifyPartnerSignature } from './signed-messages';

export const partnersFeature: Feature = { routes };

import type { Feature } from '#platform';

import { routes } from './routes';

export { saveContacts } from './contacts';
export { getSettings } from './settings';

export const settingsFeature: Feature = { routes };

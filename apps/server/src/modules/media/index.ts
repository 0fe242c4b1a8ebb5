import type { Feature } from '#platform';

import { expiredFilesSweep } from './file-lifetime';
import { personalData } from './personal-data';
import { routes } from './routes';

export { readDocument, saveDocumentPhoto } from './documents';
export { attachFiles, releaseFiles } from './file-lifetime';
export { savePhoto } from './photos';

export const mediaFeature: Feature = { routes, sweeps: [expiredFilesSweep], personalData };

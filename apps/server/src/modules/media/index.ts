import type { Feature } from '#platform';

import { expiredFilesSweep } from './file-lifetime';
import { personalData } from './personal-data';
import { routes } from './routes';

export { DOCUMENT_VIEW_ACTION, savePrivateFile, saveVideo } from './documents';
export { reencryptFiles } from './encrypted-files';
export { attachFiles, releaseFiles } from './file-lifetime';
export { listOwnedFiles, readFileContent } from './owned-files';

export const mediaFeature: Feature = { routes, sweeps: [expiredFilesSweep], personalData };

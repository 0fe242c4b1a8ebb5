import type { Feature } from '#platform';

import { expiredFilesSweep } from './file-lifetime';
import { personalData } from './personal-data';
import { routes } from './routes';

export { DOCUMENT_VIEW_ACTION, saveDocumentPhoto, saveVideo } from './documents';
export { reencryptFiles } from './encrypted-files';
export { attachFiles, isUnexpired, releaseFiles } from './file-lifetime';
export { listOwnedFiles, readFileContent } from './owned-files';
export { savePhoto } from './photos';

export const mediaFeature: Feature = { routes, sweeps: [expiredFilesSweep], personalData };

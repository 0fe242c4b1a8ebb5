import type { Feature } from '#platform';

import { routes } from './routes';

export { createBranch, getActiveBranch, listBranches, selectBranchName } from './branches';

export const branchesFeature: Feature = { routes };

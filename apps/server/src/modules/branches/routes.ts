import { branchEndpoints } from '@qamariya/contracts/branches';

import { recordAudit } from '#modules/audit';
import { buildSinglePage, defineRoute, type Route, runTransaction } from '#platform';

import { createBranch, listBranches, updateBranch } from './branches';

export const routes: Route[] = [
  defineRoute(branchEndpoints.list, async ({ context }) =>
    buildSinglePage((await listBranches(context.db)).filter((branch) => branch.active))
  ),
  defineRoute(branchEndpoints.listAll, async ({ context }) =>
    buildSinglePage(await listBranches(context.db))
  ),
  defineRoute(branchEndpoints.create, ({ context, session, body }) =>
    runTransaction(context, async (tx) => {
      const branch = await createBranch(tx, body);
      recordAudit(tx, {
        operatorId: session.userId,
        action: 'branches.create',
        summary: { en: `Added a branch: ${body.name.en}`, ar: `إضافة فرع: ${body.name.ar}` },
        refId: branch.id,
      });
      return branch;
    })
  ),
  defineRoute(branchEndpoints.update, ({ context, session, params, body }) =>
    runTransaction(context, async (tx) => {
      const branch = await updateBranch(tx, params.id, body);
      recordAudit(tx, {
        operatorId: session.userId,
        action: 'branches.update',
        summary: { en: `Changed a branch: ${body.name.en}`, ar: `تعديل فرع: ${body.name.ar}` },
        refId: branch.id,
      });
      return branch;
    })
  ),
];

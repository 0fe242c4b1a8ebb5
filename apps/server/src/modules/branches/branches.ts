import { isDeepStrictEqual } from 'node:util';

import { type Branch, type BranchInput, branchRefusals } from '@qamariya/contracts/branches';
import type { Language } from '@qamariya/contracts/language';
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { createId, type Executor, requireRow } from '#platform';
import { branches } from '#schema/branches';

/** Lists every branch, oldest first. */
export function listBranches(executor: Executor): Promise<Branch[]> {
  return executor.select().from(branches).orderBy(branches.id);
}

/** Returns a branch that may move cash. Refuses an unknown or closed `branchId`. */
export async function getActiveBranch(executor: Executor, branchId: string): Promise<Branch> {
  const [branch] = await executor
    .select()
    .from(branches)
    .where(and(eq(branches.id, branchId), eq(branches.active, true)));
  if (!branch) throw branchRefusals.branchUnavailable();
  return branch;
}

export async function createBranch(executor: Executor, input: BranchInput): Promise<Branch> {
  const isDuplicate = (await listBranches(executor)).some(
    ({ governorate, name }) =>
      governorate === input.governorate && isDeepStrictEqual(name, input.name)
  );
  if (isDuplicate) throw branchRefusals.branchExists();
  return requireRow(
    await executor
      .insert(branches)
      .values({ ...input, id: createId() })
      .returning()
  );
}

export async function updateBranch(
  executor: Executor,
  branchId: string,
  input: BranchInput
): Promise<Branch> {
  return requireRow(
    await executor.update(branches).set(input).where(eq(branches.id, branchId)).returning()
  );
}

/** Builds a subquery for the name of a branch. It yields null when `branchId` is null. */
export function selectBranchName(branchId: SQLWrapper, language: Language): SQL<string | null> {
  // Drizzle strips the table name from top-level columns of a single-table select. Nesting keeps it.
  const qualifiedBranchId = sql`${branchId}`;
  return sql`(select named.name ->> ${language} from ${branches} named where named.id = ${qualifiedBranchId})`;
}

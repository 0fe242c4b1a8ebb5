import { DAY_MS, MINUTE_MS } from '@qamariya/contracts/time';

import { createAccount, type DevAccount, findAccount, getOperator } from '../accounts';
import type { DevServer } from '../dev-server';
import { TEST_ACCOUNTS, type TestAccountName } from '../test-accounts';

export type People = Record<TestAccountName, DevAccount>;

const APPLICANT_NAMES = ['يحيى قاسم علي', 'أمل ناصر سعيد', 'فارس عبدالله طه المقطري'];

/** Creates the test accounts, and a few applicants for the identity queue. */
export async function loadPeople(server: DevServer): Promise<People> {
  const people: Record<string, DevAccount> = {};
  await server.clock.runInPast(45 * DAY_MS, async () => {
    await getOperator(server);
    for (const [name, options] of Object.entries(TEST_ACCOUNTS)) {
      people[name] =
        (await findAccount(server, options.phone)) ?? (await createAccount(server, options));
    }
  });
  for (const [index, fullName] of APPLICANT_NAMES.entries()) {
    const ageMs = (APPLICANT_NAMES.length - index) * 55 * MINUTE_MS;
    await server.clock.runInPast(ageMs, () => createAccount(server, { fullName, verified: false }));
  }
  return people as People;
}

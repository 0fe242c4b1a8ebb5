import type { Contacts } from '@qamariya/contracts/settings';

import type { Executor } from '#platform';
import { companyContacts } from '#schema/settings';

export async function findContacts(executor: Executor): Promise<Contacts | null> {
  const { phone, email, address, hours } = companyContacts;
  const [contacts] = await executor.select({ phone, email, address, hours }).from(companyContacts);
  return contacts ?? null;
}

export async function saveContacts(executor: Executor, contacts: Contacts): Promise<void> {
  await executor
    .insert(companyContacts)
    .values(contacts)
    .onConflictDoUpdate({ target: companyContacts.singleton, set: contacts });
}

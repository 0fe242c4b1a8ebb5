import { partnerEndpoints } from '@qamariya/contracts/partners';
import { remittanceEndpoints } from '@qamariya/contracts/remittances';
import { generateCode } from '@qamariya/server/platform';
import { sql } from 'drizzle-orm';

/** Returns a valid number that belongs to no account. */
export function generateUnregisteredPhone() {
  return `+96771${generateCode(7)}`;
}

/** Sends 50,000 YER, on the own network unless `fields` has a `partnerId`. */
export function sendRemittance(sender, fields = {}, options = {}) {
  const body = {
    channel: fields.partnerId ? 'partner' : 'own',
    country: fields.partnerId ? 'SA' : 'YE',
    receiverName: 'Fatima Ali Hassan',
    receiverPhone: generateUnregisteredPhone(),
    amount: 50_000,
    currency: 'YER',
    purpose: 'family_support',
    pinDigest: sender.pinDigest,
    ...fields,
  };
  return sender.call(remittanceEndpoints.create, { body, ...options });
}

export function receiveRemittance(account, { trackingCode, senderName }, fields = {}) {
  return account.call(remittanceEndpoints.receive, {
    body: { trackingCode, senderName, ...fields },
  });
}

export function cancelRemittance(account, { id }) {
  return account.call(remittanceEndpoints.cancel, { params: { id } });
}

export function getRemittance(account, { id }) {
  return account.call(remittanceEndpoints.get, { params: { id } });
}

/** Returns the operator-driven partner that serves YE and SA for 1.5%. */
export async function getManualPartner(account) {
  return (await account.call(partnerEndpoints.list)).items[0];
}

/** Returns the English texts of the remittance notices of `account`, newest first. */
export async function listRemittanceNotices(server, account) {
  const { rows } = await server.context.db.execute(
    sql`select text ->> 'en' as text from notices where user_id = ${account.id} and kind = 'remittance' order by id desc`
  );
  return rows.map((row) => row.text);
}

/** Sums the ledger entries of a remittance by account, leaving out accounts that net to zero. */
export async function sumRemittanceEntries(server, { id }) {
  const { rows } = await server.context.db.execute(
    sql`select account, sum(amount)::int as total from ledger_entries where ref_id = ${id} group by account having sum(amount) <> 0`
  );
  return Object.fromEntries(rows.map((row) => [row.account, row.total]));
}

import { normalizeReference } from '@qamariya/contracts/partner-network';
import { normalizeTrackingCode, parsePhone } from '@qamariya/contracts/text';
import { eq, or, type SQL } from 'drizzle-orm';

import { remittances } from '#schema/remittances';

/** Matches a whole tracking code, partner reference or receiver's phone. Each has an index. */
export function buildRemittanceSearch(searchText: string | undefined): SQL | undefined {
  if (!searchText) return undefined;
  const phone = parsePhone(searchText);
  return or(
    eq(remittances.trackingCode, normalizeTrackingCode(searchText)),
    eq(remittances.partnerReference, searchText),
    eq(remittances.partnerReference, normalizeReference(searchText)),
    phone === undefined ? undefined : eq(remittances.receiverPhone, phone)
  );
}

import { getAdenDate } from '@qamariya/contracts/time';
import type { CaseFlag } from '@qamariya/contracts/verification';
import { type SQL, sql } from 'drizzle-orm';

import { UNKNOWN_DEVICE } from '#modules/identity';
import { devices } from '#schema/identity';
import { files } from '#schema/media';
import { verificationCases as cases } from '#schema/verification';

type FlagKind = CaseFlag['kind'];

/** Builds one count per kind of flag, for a query that joins `verificationCases`. */
export function selectFlagCounts(now: Date): Record<FlagKind, SQL<number>> {
  return {
    sharedDocument: sql`(select count(distinct other.user_id)::int from ${cases} other
      where other.document_number_hash = ${cases.documentNumberHash} and other.user_id <> ${cases.userId})`,
    sharedPhoto: sql`(select count(distinct other.owner_id)::int from ${files} own
      join ${files} other on other.content_hash = own.content_hash and other.owner_id <> own.owner_id
      where own.id in (${cases.idPhotoRef}, ${cases.idBackRef}, ${cases.selfieRef}, ${cases.videoRef}))`,
    sharedDevice: sql`(select count(distinct other.user_id)::int from ${devices} own
      join ${devices} other on other.installation_id = own.installation_id and other.user_id <> own.user_id
      where own.user_id = ${cases.userId} and own.installation_id <> ${UNKNOWN_DEVICE.installationId})`,
    expiredDocument: sql`coalesce(${cases.documentExpiry} < ${getAdenDate(now)}, false)::int`,
  };
}

export function listFlags(counts: Record<FlagKind, number>): CaseFlag[] {
  const kinds = Object.keys(counts) as FlagKind[];
  return kinds.map((kind) => ({ kind, count: counts[kind] })).filter(({ count }) => count > 0);
}

import { foldName, normalizeDigits, parsePhone } from '@qamariya/contracts/text';
import { like, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { users } from '#schema/identity';

import { matchesPhone } from './users';

/** Fewer digits may be a valid fixed line, and also part of a mobile number. */
const MOBILE_DIGIT_COUNT = 9;

/** Builds a condition on `users` that matches part of a name or of a phone number. */
export function buildUserSearch(searchText: string | undefined): SQL | undefined {
  if (!searchText) return undefined;
  const phoneDigits = /^\+?0*(\d+)$/.exec(normalizeDigits(searchText).replace(/[\s-]/g, ''))?.[1];
  if (phoneDigits) {
    const phone = phoneDigits.length >= MOBILE_DIGIT_COUNT ? parsePhone(searchText) : undefined;
    return phone ? matchesPhone(phone) : like(users.phone, `%${phoneDigits}%`);
  }

  // Punctuation folds to an empty string, which every name contains.
  const words = searchText.split(/\s+/).map(foldName).filter(Boolean);
  return words.length === 0 ? sql`false` : like(users.foldedName, `%${words.join('%')}%`);
}

/** Builds the same search on a column of user ids. Unlike a join, it can use an index inside an OR. */
export function buildUserIdSearch(userId: SQLWrapper, searchText: string): SQL {
  return sql`${userId} = any(array(select ${users.id} from ${users} where ${buildUserSearch(searchText)}))`;
}

import type { Role } from '../http';
import type { LocalizedText } from '../language';

/** Every role except `subscriber`, which each account holds. */
export const GRANTABLE_ROLES = [
  'operator',
  'trader',
  'courier',
  'advertiser',
] as const satisfies Role[];
export type GrantableRole = (typeof GRANTABLE_ROLES)[number];

export const ROLE_NAMES: Record<GrantableRole, LocalizedText> = {
  operator: { en: 'Operator', ar: 'موظف' },
  trader: { en: 'Trader', ar: 'تاجر' },
  courier: { en: 'Courier', ar: 'مندوب' },
  advertiser: { en: 'Advertiser', ar: 'معلن' },
};

import type { LocalizedText } from '../language';

export const REMITTANCE_PURPOSES = [
  'family_support',
  'medical',
  'education',
  'rent',
  'business',
  'gift',
  'other',
] as const;
export type RemittancePurpose = (typeof REMITTANCE_PURPOSES)[number];

export const REMITTANCE_PURPOSE_NAMES: Record<RemittancePurpose, LocalizedText> = {
  family_support: { en: 'Family support', ar: 'مصاريف الأسرة' },
  medical: { en: 'Medical care', ar: 'علاج' },
  education: { en: 'Education', ar: 'دراسة' },
  rent: { en: 'Rent', ar: 'إيجار' },
  business: { en: 'Business', ar: 'تجارة' },
  gift: { en: 'Gift', ar: 'هدية' },
  other: { en: 'Other', ar: 'غرض آخر' },
};

import { z } from 'zod';

import type { LocalizedText } from '../language';

/** Yemen's governorates by ISO 3166-2 code. */
export const GOVERNORATE_NAMES = {
  'YE-SA': { en: 'Sana’a City', ar: 'أمانة العاصمة' },
  'YE-AD': { en: 'Aden', ar: 'عدن' },
  'YE-TA': { en: 'Taiz', ar: 'تعز' },
  'YE-HU': { en: 'Al Hudaydah', ar: 'الحديدة' },
  'YE-IB': { en: 'Ibb', ar: 'إب' },
  'YE-HD': { en: 'Hadramawt', ar: 'حضرموت' },
  'YE-AB': { en: 'Abyan', ar: 'أبين' },
  'YE-BA': { en: 'Al Bayda', ar: 'البيضاء' },
  'YE-JA': { en: 'Al Jawf', ar: 'الجوف' },
  'YE-MR': { en: 'Al Mahrah', ar: 'المهرة' },
  'YE-MW': { en: 'Al Mahwit', ar: 'المحويت' },
  'YE-AM': { en: 'Amran', ar: 'عمران' },
  'YE-DA': { en: 'Dhale', ar: 'الضالع' },
  'YE-DH': { en: 'Dhamar', ar: 'ذمار' },
  'YE-HJ': { en: 'Hajjah', ar: 'حجة' },
  'YE-LA': { en: 'Lahij', ar: 'لحج' },
  'YE-MA': { en: 'Marib', ar: 'مأرب' },
  'YE-RA': { en: 'Raymah', ar: 'ريمة' },
  'YE-SD': { en: 'Saada', ar: 'صعدة' },
  'YE-SN': { en: 'Sana’a', ar: 'صنعاء' },
  'YE-SH': { en: 'Shabwah', ar: 'شبوة' },
  'YE-SU': { en: 'Socotra', ar: 'سقطرى' },
} satisfies Record<string, LocalizedText>;

export type Governorate = keyof typeof GOVERNORATE_NAMES;
export const GOVERNORATES = Object.keys(GOVERNORATE_NAMES) as [Governorate, ...Governorate[]];
export const governorateSchema = z.enum(GOVERNORATES);

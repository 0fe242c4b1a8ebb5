import type { Branch, BranchInput } from '@qamariya/contracts/branches';
import { createBranch, listBranches } from '@qamariya/server/modules/branches';
import { requireRow } from '@qamariya/server/platform';

import type { DevServer } from '../dev-server';

const HOURS = {
  en: 'Saturday to Thursday, 8:00 to 21:00',
  ar: 'من السبت إلى الخميس، 8 صباحاً إلى 9 مساءً',
};

const BRANCHES: Omit<BranchInput, 'active'>[] = [
  {
    name: { en: 'Al Zubairi branch', ar: 'فرع الزبيري' },
    governorate: 'YE-SA',
    address: {
      en: 'Al Zubairi Street, by Asr roundabout',
      ar: 'شارع الزبيري، جوار جولة عصر',
    },
    hours: { en: 'Every day, 8:00 to 22:00', ar: 'يومياً، 8 صباحاً إلى 10 مساءً' },
  },
  {
    name: { en: 'Hadda branch', ar: 'فرع حدة' },
    governorate: 'YE-SA',
    address: { en: 'Hadda Street, by Al Misbahi roundabout', ar: 'شارع حدة، جوار جولة المصباحي' },
    hours: HOURS,
  },
  {
    name: { en: 'Al Hawban branch', ar: 'فرع الحوبان' },
    governorate: 'YE-TA',
    address: { en: 'Al Hawban, Mawiyah junction', ar: 'الحوبان، مفرق ماوية' },
    hours: HOURS,
  },
  {
    name: { en: 'Al Mina branch', ar: 'فرع الميناء' },
    governorate: 'YE-HU',
    address: {
      en: 'Al Mina Street, opposite the post office',
      ar: 'شارع الميناء، أمام مكتب البريد',
    },
    hours: HOURS,
  },
];

export async function loadBranches({ context }: DevServer): Promise<void> {
  for (const branch of BRANCHES) await createBranch(context.db, { ...branch, active: true });
}

/** Returns the oldest active branch. */
export async function getMainBranch({ context }: DevServer): Promise<Branch> {
  return requireRow((await listBranches(context.db)).filter((branch) => branch.active));
}

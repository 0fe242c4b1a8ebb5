import { HOUR_MS } from '@qamariya/contracts/time';
import { transferEndpoints } from '@qamariya/contracts/transfers';

import type { DevServer } from '../dev-server';
import type { People } from './people';

const TRANSFERS = [
  { from: 'abroad', to: 'regular', amount: 40_000, note: 'مصروف البيت' },
  { from: 'regular', to: 'unverified', amount: 5000, note: 'رسوم المدرسة' },
  { from: 'regular', to: 'trader', amount: 12_500, note: 'باقي الحساب' },
  { from: 'advertiser', to: 'regular', amount: 8000, note: '' },
] as const;
const WEEK_COUNT = 6;

export async function loadTransfers(server: DevServer, people: People): Promise<void> {
  for (let weeksAgo = WEEK_COUNT - 1; weeksAgo >= 0; weeksAgo -= 1) {
    for (const [index, { from, to, amount, note }] of TRANSFERS.entries()) {
      const { call, pinDigest } = people[from];
      const body = { phone: people[to].phone, amount, currency: 'YER', note, pinDigest } as const;
      await server.clock.runInPast((weeksAgo * 168 + 125 - index * 39.7) * HOUR_MS, () =>
        call(transferEndpoints.create, { body })
      );
    }
  }
}

import type { PartnerInput } from '@qamariya/contracts/partners';
import { cachedPartners, createPartner, updatePartner } from '@qamariya/server/modules/partners';
import { runTransaction } from '@qamariya/server/platform';

import type { DevServer } from '../dev-server';
import { FAKE_PARTNER_SECRET } from '../stand-ins/fake-partner';

const FAKE_PARTNER_PATH = '/dev/partner/api';

const OPERATOR_DRIVEN_PARTNERS: Omit<PartnerInput, 'active' | 'apiUrl'>[] = [
  {
    name: { en: 'Al Bun Exchange', ar: 'البُن للصرافة' },
    countries: ['YE', 'SA', 'AE', 'OM'],
    feeBasisPoints: 150,
  },
  {
    name: { en: 'Mocha Express', ar: 'المخا إكسبرس' },
    countries: ['YE', 'SA', 'EG', 'JO', 'DJ', 'IN', 'MY'],
    feeBasisPoints: 200,
  },
];

export async function loadPartners({ context, url }: DevServer): Promise<void> {
  await runTransaction(context, async (tx) => {
    for (const partner of OPERATOR_DRIVEN_PARTNERS)
      await createPartner(tx, { ...partner, active: true, apiUrl: null });
    await createPartner(tx, {
      name: { en: 'Gulf Bridge', ar: 'جسر الخليج' },
      countries: ['SA', 'AE', 'QA', 'KW', 'EG', 'TR', 'US', 'GB'],
      feeBasisPoints: 175,
      active: true,
      apiUrl: url + FAKE_PARTNER_PATH,
      secret: FAKE_PARTNER_SECRET,
    });
  });
  cachedPartners.invalidate(context.db);
}

/** Points the server and the fake partner at each other. The port differs between starts. */
export async function connectFakePartner({ context, url, partner }: DevServer): Promise<void> {
  const records = await cachedPartners.get(context.db);
  const record = records.find(({ apiUrl }) => apiUrl?.endsWith(FAKE_PARTNER_PATH));
  if (!record) return;

  await runTransaction(context, (tx) =>
    updatePartner(tx, record.id, { ...record, apiUrl: url + FAKE_PARTNER_PATH })
  );
  cachedPartners.invalidate(context.db);
  partner.serverUrl = url;
  partner.id = record.id;
}

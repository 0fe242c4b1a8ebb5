import { type LocalizedText, localizeText } from '@qamariya/contracts/language';
import { partnerEndpoints, type PartnerRecord } from '@qamariya/contracts/partners';

import { recordAudit } from '#modules/audit';
import {
  buildSinglePage,
  type Context,
  defineRoute,
  type Route,
  runTransaction,
  type Session,
  type Transaction,
} from '#platform';

import { cachedPartners, createPartner, type PartnerRow, updatePartner } from './partners';

const CHANGE_LABELS = {
  create: { en: 'Added a partner', ar: 'إضافة شركة شريكة' },
  update: { en: 'Changed a partner', ar: 'تعديل شركة شريكة' },
} satisfies Record<string, LocalizedText>;

function presentRecord({
  id,
  name,
  countries,
  feeBasisPoints,
  active,
  apiUrl,
}: PartnerRow): PartnerRecord {
  return { id, name, countries, feeBasisPoints, active, apiUrl };
}

async function saveWithAudit(
  { context, session }: { context: Context; session: Session },
  change: keyof typeof CHANGE_LABELS,
  savePartner: (tx: Transaction) => Promise<PartnerRow>
): Promise<PartnerRecord> {
  const record = await runTransaction(context, async (tx) => {
    const partner = await savePartner(tx);
    recordAudit(tx, {
      operatorId: session.userId,
      action: `partners.${change}`,
      summary: localizeText(
        (language) => `${CHANGE_LABELS[change][language]}: ${partner.name[language]}`
      ),
      refId: partner.id,
      detail: partner.apiUrl ?? undefined,
    });
    return presentRecord(partner);
  });
  cachedPartners.invalidate(context.db);
  return record;
}

export const routes: Route[] = [
  defineRoute(partnerEndpoints.list, async ({ context, language }) => {
    const activePartners = (await cachedPartners.get(context.db)).filter(({ active }) => active);
    return buildSinglePage(
      activePartners.map(({ id, name, countries, feeBasisPoints, active }) => ({
        id,
        name: name[language],
        countries,
        feePercent: feeBasisPoints / 100,
        feeBasisPoints,
        active,
      }))
    );
  }),
  defineRoute(partnerEndpoints.listAll, async ({ context }) =>
    buildSinglePage((await cachedPartners.get(context.db)).map(presentRecord))
  ),
  defineRoute(partnerEndpoints.create, (request) =>
    saveWithAudit(request, 'create', (tx) => createPartner(tx, request.body))
  ),
  defineRoute(partnerEndpoints.update, (request) =>
    saveWithAudit(request, 'update', (tx) => updatePartner(tx, request.params.id, request.body))
  ),
];

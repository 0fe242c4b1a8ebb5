import type { Wire } from '@qamariya/contracts/http';
import { inboundEndpoints, partnerRemittanceQueue } from '@qamariya/contracts/partner-network';
import { partnerEndpoints } from '@qamariya/contracts/partners';
import { type Remittance, remittanceEndpoints } from '@qamariya/contracts/remittances';
import { HOUR_MS } from '@qamariya/contracts/time';
import { requireRow } from '@qamariya/server/platform';

import type { DevAccount } from '../accounts';
import { waitForJobs } from '../background-work';
import type { DevServer } from '../dev-server';
import type { People } from './people';

type RemittanceBody = Wire<typeof remittanceEndpoints.create.body>;
type RemittanceFields = Partial<RemittanceBody> &
  Pick<RemittanceBody, 'receiverName' | 'receiverPhone' | 'amount'>;

const MOTHER = { receiverName: 'آمنة محمد العمري', receiverPhone: '+967712345601' };
const LANDLORD = {
  receiverName: 'عبدالكريم ناجي السنباني',
  receiverPhone: '+967712345602',
  purpose: 'rent',
} as const;
const STUDENT = {
  receiverName: 'يوسف صالح العمري',
  receiverPhone: '+966551234503',
  country: 'SA',
  purpose: 'education',
} as const;
const PATIENT = {
  receiverName: 'خديجة أحمد العمري',
  receiverPhone: '+201012345604',
  country: 'EG',
  purpose: 'medical',
} as const;
const SUPPLIER = {
  receiverName: 'ماجد عوض بن بريك',
  receiverPhone: '+967712345605',
  purpose: 'business',
} as const;

function sendRemittance(
  { clock }: DevServer,
  hoursAgo: number,
  sender: DevAccount,
  fields: RemittanceFields
): Promise<Remittance> {
  const body: RemittanceBody = {
    channel: fields.partnerId ? 'partner' : 'own',
    country: 'YE',
    currency: 'YER',
    purpose: 'family_support',
    pinDigest: sender.pinDigest,
    ...fields,
  };
  return clock.runInPast(hoursAgo * HOUR_MS, () =>
    sender.call(remittanceEndpoints.create, { body })
  );
}

function collectRemittance(
  { clock }: DevServer,
  hoursAgo: number,
  receiver: DevAccount,
  { trackingCode, senderName }: Pick<Remittance, 'trackingCode' | 'senderName'>
): Promise<unknown> {
  return clock.runInPast(hoursAgo * HOUR_MS, () =>
    receiver.call(remittanceEndpoints.receive, { body: { trackingCode, senderName } })
  );
}

async function loadOwnNetwork(
  server: DevServer,
  { regular, abroad, unverified }: People
): Promise<void> {
  const toRegular = { receiverName: regular.fullName, receiverPhone: regular.phone };
  const toUnverified = { receiverName: unverified.fullName, receiverPhone: unverified.phone };

  await collectRemittance(
    server,
    700,
    regular,
    await sendRemittance(server, 703, abroad, { ...toRegular, amount: 60_000 })
  );
  await collectRemittance(
    server,
    290,
    unverified,
    await sendRemittance(server, 294.5, regular, { ...toUnverified, amount: 15_000 })
  );
  await collectRemittance(
    server,
    2.6,
    regular,
    await sendRemittance(server, 3.2, abroad, { ...toRegular, amount: 120_000 })
  );

  const { id } = await sendRemittance(server, 200, regular, { ...LANDLORD, amount: 70_000 });
  await server.clock.runInPast(199.7 * HOUR_MS, () =>
    regular.call(remittanceEndpoints.cancel, { params: { id } })
  );

  await sendRemittance(server, 21.4, regular, { ...MOTHER, amount: 50_000 });
  await sendRemittance(server, 0.8, abroad, { ...toRegular, amount: 25_000, purpose: 'gift' });
}

async function loadOutbound(
  server: DevServer,
  { regular, advertiser, operator }: People,
  partnerId: string
): Promise<void> {
  async function advanceCase({ id }: Remittance, stepHoursAgo: number[]): Promise<void> {
    for (const hoursAgo of stepHoursAgo) {
      await server.clock.runInPast(hoursAgo * HOUR_MS, () =>
        operator.call(partnerRemittanceQueue.approve, { params: { id } })
      );
    }
  }
  const toStudent = { ...STUDENT, partnerId, currency: 'SAR' } as const;

  await advanceCase(
    await sendRemittance(server, 410, regular, { ...toStudent, amount: 30_000 }),
    [409.6, 408.1, 387.3]
  );

  const cancelledRemittance = await sendRemittance(server, 6.5, advertiser, {
    ...SUPPLIER,
    partnerId,
    amount: 30_000,
  });
  await advanceCase(cancelledRemittance, [6.1]);
  await advertiser.call(remittanceEndpoints.cancel, { params: { id: cancelledRemittance.id } });
  await sendRemittance(server, 1.3, regular, { ...toStudent, amount: 40_000 });

  await sendRemittance(server, 0, regular, {
    ...PATIENT,
    partnerId: server.partner.id,
    amount: 10_000,
    currency: 'USD',
  });
  await waitForJobs(server);
}

async function loadInbound(
  server: DevServer,
  { regular, operator }: People,
  partnerId: string
): Promise<void> {
  const common = { partnerId, senderName: 'علي أحمد العمري', currency: 'SAR' } as const;
  const toRegular = {
    ...common,
    reference: 'BN-48213',
    receiverName: regular.fullName,
    receiverPhone: regular.phone,
    amount: 100_000,
  };
  const toMother = { ...common, ...MOTHER, reference: 'BN-48377', amount: 75_000 };

  const collected = await server.clock.runInPast(100 * HOUR_MS, () =>
    operator.call(inboundEndpoints.create, { body: toRegular })
  );
  await collectRemittance(server, 97.5, regular, collected);
  await server.clock.runInPast(4 * HOUR_MS, () =>
    operator.call(inboundEndpoints.create, { body: toMother })
  );
}

export async function loadRemittances(server: DevServer, people: People): Promise<void> {
  const partner = requireRow((await people.operator.call(partnerEndpoints.list)).items);
  await loadOwnNetwork(server, people);
  await loadInbound(server, people, partner.id);
  await loadOutbound(server, people, partner.id);
}

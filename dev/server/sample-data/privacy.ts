import { randomUUID } from 'node:crypto';

import type { DeviceInfo } from '@qamariya/contracts/identity';
import { mediaEndpoints } from '@qamariya/contracts/media';
import { deletionEndpoints } from '@qamariya/contracts/privacy';
import { DAY_MS, HOUR_MS } from '@qamariya/contracts/time';
import { kycQueue } from '@qamariya/contracts/verification';

import { createAccount, type DevAccount } from '../accounts';
import type { DevServer } from '../dev-server';
import { signIn, submitApplication, submitRecovery } from '../identity';
import { TEST_PIN } from '../test-accounts';
import type { People } from './people';

function createDevice(model: string, system: string): DeviceInfo {
  return { installationId: randomUUID(), model, system, appVersion: '1.0.0' };
}

async function completeVerification(account: DevAccount, operator: DevAccount): Promise<void> {
  const params = { id: account.id };
  await submitApplication(account);
  const { details } = await operator.call(kycQueue.get, { params });
  for (const id of [details.idPhotoRef, details.videoRef]) {
    if (id) await operator.call(mediaEndpoints.getDocument, { params: { id } });
  }
  await operator.call(kycQueue.approve, { params });
}

/** A second submission with two flags: a device of another account and an expired document. */
async function loadFlaggedApplicant(
  server: DevServer,
  operator: DevAccount,
  sharedDevice: DeviceInfo
): Promise<void> {
  const applicant = await createAccount(server, {
    fullName: 'سمية عبدالكريم الحداد',
    verified: false,
  });
  await signIn(server, applicant, sharedDevice);
  await operator.call(kycQueue.reject, {
    params: { id: applicant.id },
    body: { reason: 'صورة الهوية غير مقروءة' },
  });
  await submitApplication(applicant, {
    faceIcon: 'woman-with-headscarf-medium-skin-tone',
    document: {
      documentType: 'national_id',
      documentNumber: '04010284417',
      documentExpiry: '2025-11-20',
      nationality: 'YE',
    },
    residence: { country: 'YE', address: 'تعز، شارع جمال، جوار مدرسة الشعب' },
  });
}

async function loadRecovery(server: DevServer, operator: DevAccount): Promise<void> {
  const account = await createAccount(server, { fullName: 'عادل حمود ناجي' });
  await completeVerification(account, operator);
  await submitRecovery(server, {
    phone: '+967713450021',
    newPin: TEST_PIN,
    lostAccount: { phone: account.phone, dob: '1994-05-14' },
  });
}

async function loadDeletionRequest(server: DevServer): Promise<void> {
  const { call, pinDigest } = await createAccount(server, {
    fullName: 'رشاد علي الحكيمي',
    balances: { YER: 3500 },
  });
  await call(deletionEndpoints.create, { body: { pinDigest } });
}

export async function loadPrivacy(server: DevServer, { regular, operator }: People): Promise<void> {
  const familyPhone = createDevice('Samsung Galaxy A15', 'Android 14');
  await server.clock.runInPast(30 * DAY_MS, async () => {
    await completeVerification(await signIn(server, regular, familyPhone), operator);
  });
  await server.clock.runInPast(4 * DAY_MS, () =>
    signIn(server, regular, createDevice('Redmi Note 13', 'Android 15'))
  );
  await server.clock.runInPast(5 * HOUR_MS, () => loadDeletionRequest(server));
  await server.clock.runInPast(HOUR_MS / 2, async () => {
    await loadFlaggedApplicant(server, operator, familyPhone);
    await loadRecovery(server, operator);
  });
}

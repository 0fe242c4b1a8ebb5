import { type DeviceInfo, identityEndpoints, PRIVACY_NOTICE } from '@qamariya/contracts/identity';
import { mediaEndpoints } from '@qamariya/contracts/media';
import { type RecoveryChallenge, recoveryEndpoints } from '@qamariya/contracts/recovery';
import { type ItemValues, verificationEndpoints } from '@qamariya/contracts/verification';

import { computePinDigest, type DevAccount } from './accounts';
import { createApiClient } from './api-client';
import { waitForJobs } from './background-work';
import type { DevServer } from './dev-server';
import { drawIdCard, drawPicture } from './pictures';
import { drawVideo } from './videos';

interface RecoveryOptions {
  phone: string;
  newPin: string;
  lostAccount?: { phone: string; dob: string };
  device?: DeviceInfo;
}

export function drawFace(
  iconName = 'man-medium-skin-tone',
  background = '#DCE6EC'
): Promise<Buffer> {
  return drawPicture(iconName, { background, width: 640, height: 480 });
}

async function requestSignInCode(server: DevServer, phone: string): Promise<string> {
  await waitForJobs(server);
  await server.call(identityEndpoints.requestOtp, { body: { phone } });
  await waitForJobs(server);
  const [message] = server.smsInbox.listMessages(phone);
  return message?.text.match(/\d{6}/)?.[0] ?? '';
}

/** Signs in through the API, as the app does, and returns the account with that session. */
export async function signIn(
  server: DevServer,
  account: DevAccount,
  device?: DeviceInfo
): Promise<DevAccount> {
  const { phone, pinDigest } = account;
  const code = await requestSignInCode(server, phone);
  const { token } = await server.call(identityEndpoints.verify, {
    body: { phone, code, pinDigest, device, noticeVersion: PRIVACY_NOTICE.version },
  });
  return { ...account, token, call: createApiClient(server.url, token) };
}

/** Submits a full application. Its files and document number are derived from the account. */
export async function submitApplication(
  { id, phone, fullName, call }: DevAccount,
  { faceIcon, ...items }: Partial<ItemValues> & { faceIcon?: string } = {}
): Promise<void> {
  const uploadPhoto = async (file: Buffer): Promise<string> =>
    (await call(mediaEndpoints.uploadDocument, { file })).id;
  const face = await drawFace(faceIcon, id.slice(-3).replace(/(.)(.)(.)/, '#D$1E$2E$3'));
  const video = await call(mediaEndpoints.uploadVideo, { file: await drawVideo(face) });

  await call(verificationEndpoints.startDraft);
  await call(verificationEndpoints.saveItems, {
    body: {
      identity: { fullName, dob: '1994-05-14' },
      document: {
        documentType: 'national_id',
        documentNumber: `0101${phone.slice(-7)}`,
        documentExpiry: '2034-03-02',
        nationality: 'YE',
      },
      residence: { country: 'YE', address: 'صنعاء، حدة، خلف مكتب البريد' },
      front: await uploadPhoto(await drawIdCard(`${phone}1`)),
      back: await uploadPhoto(await drawIdCard(`${phone}2`)),
      selfie: await uploadPhoto(face),
      video: video.id,
      ...items,
    },
  });
  await call(verificationEndpoints.submitDraft);
}

export async function startRecovery(
  server: DevServer,
  { newPin, ...body }: RecoveryOptions
): Promise<RecoveryChallenge> {
  const code = await requestSignInCode(server, body.phone);
  return server.call(recoveryEndpoints.start, {
    body: { ...body, code, newPinDigest: computePinDigest(newPin) },
  });
}

/** Takes a recovery as far as the operators' queue. */
export async function submitRecovery(server: DevServer, options: RecoveryOptions): Promise<void> {
  const { token } = await startRecovery(server, options);
  await server.call(recoveryEndpoints.submitVideo, {
    body: { token },
    file: await drawVideo(await drawFace()),
  });
}

import { randomUUID } from 'node:crypto';

import { identityEndpoints } from '@qamariya/contracts/identity';
import { mediaEndpoints } from '@qamariya/contracts/media';
import { privacyEndpoints } from '@qamariya/contracts/privacy';
import { kycQueue, verificationEndpoints } from '@qamariya/contracts/verification';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  advanceClock,
  countOutcomes,
  createAccount,
  DAY_SECONDS,
  drawIdCard,
  getOperator,
  setUpTestServer,
  signIn,
  submitApplication,
} from '#test';

const server = setUpTestServer();
const passport = {
  documentType: 'passport',
  documentNumber: 'P1234567',
  documentExpiry: '2040-01-01',
  nationality: 'YE',
};
const newIdentity = { fullName: 'Salem Nasser Ahmed Alwan', dob: '1994-05-14' };
let applicant;
let operator;
let params;

beforeEach(async () => {
  applicant = await createAccount(server, { verified: false });
  operator = await getOperator(server);
  params = { id: applicant.id };
});

const getProfile = () => applicant.call(identityEndpoints.getProfile);
const getCase = () => operator.call(kycQueue.get, { params });
const approveCase = (body) => operator.call(kycQueue.approve, { params, body });
const rejectCase = () => operator.call(kycQueue.reject, { params, body: { reason: 'Unreadable' } });
const startDraft = () => applicant.call(verificationEndpoints.startDraft);

async function saveItems(body) {
  await startDraft();
  return applicant.call(verificationEndpoints.saveItems, { body });
}

async function uploadPhoto(account = applicant, serial = '42') {
  return (await account.call(mediaEndpoints.uploadDocument, { file: await drawIdCard(serial) })).id;
}

function requestItem(item) {
  return operator.call(verificationEndpoints.requestItem, {
    params,
    body: { item, reason: 'Too dark' },
  });
}

describe('drafts', () => {
  it('asks only for a requested item after a draft was opened and left', async () => {
    await startDraft();
    await requestItem('front');
    expect(await startDraft()).toMatchObject({ items: ['front'] });
  });

  it('does not ask again for what registration provided', async () => {
    expect((await startDraft()).missingItems).toEqual([
      'document',
      'residence',
      'back',
      'selfie',
      'video',
    ]);
  });

  it('does not ask for the back of a passport', async () => {
    expect((await saveItems({ document: passport })).missingItems).toEqual([
      'residence',
      'selfie',
      'video',
    ]);
  });

  it('normalizes a document number as typed', async () => {
    const draft = await saveItems({ document: { ...passport, documentNumber: 'a٠١٢-٣٤٥ ٦' } });
    expect(draft.documentNumber).toBe('A0123456');
  });

  it('refuses to submit an incomplete draft', async () => {
    await startDraft();
    await expect(applicant.call(verificationEndpoints.submitDraft)).rejects.toMatchObject({
      message: 'Still needed: ID details',
    });
  });

  it('refuses an applicant under 18', async () => {
    const dob = `${server.clock.now().getUTCFullYear() - 16}-01-01`;
    await expect(saveItems({ identity: { ...newIdentity, dob } })).rejects.toMatchObject({
      code: 'underage',
    });
  });

  it('refuses a photo as the video', async () => {
    await expect(saveItems({ video: await uploadPhoto() })).rejects.toMatchObject({
      code: 'file_missing',
    });
  });

  it("refuses another user's photo", async () => {
    await expect(saveItems({ selfie: await uploadPhoto(operator) })).rejects.toMatchObject({
      code: 'file_missing',
    });
  });

  it('deletes a photo that was retaken', async () => {
    const id = await uploadPhoto();
    await saveItems({ selfie: id });
    await saveItems({ selfie: await uploadPhoto() });
    await expect(
      applicant.call(mediaEndpoints.getDocument, { params: { id } })
    ).rejects.toMatchObject({ status: 404 });
  });

  it('deletes the files of an abandoned draft, but not the registration photo', async () => {
    await saveItems({ selfie: await uploadPhoto() });
    await advanceClock(server, 14 * DAY_SECONDS);
    const { items } = await applicant.call(privacyEndpoints.listFiles);
    expect(items.map(({ item }) => item)).toEqual(['front']);
  });

  it('refuses a new draft during a review', async () => {
    await submitApplication(applicant);
    await expect(startDraft()).rejects.toMatchObject({ code: 'review_in_progress' });
  });
});

describe('decisions', () => {
  it('keeps the queue position of a registration that is completed', async () => {
    const { createdAt } = await getCase();
    await submitApplication(applicant, { document: passport });
    expect(await getCase()).toMatchObject({
      createdAt,
      details: { ...passport, earlierDecisions: [] },
    });
  });

  it('takes the country of residence from an approved case', async () => {
    await submitApplication(applicant, {
      residence: { country: 'SA', address: 'Jeddah, Al Safa' },
    });
    await approveCase();
    expect(await getProfile()).toMatchObject({ kycStatus: 'verified', country: 'SA' });
  });

  it('accepts one of several concurrent decisions', async () => {
    expect(await countOutcomes([approveCase(), rejectCase(), requestItem('front')])).toEqual({
      ok: 1,
      already_decided: 2,
    });
  });

  it('refuses a decision on content that the operator has not seen', async () => {
    const { version } = await getCase();
    await submitApplication(applicant, { identity: newIdentity });
    await expect(approveCase({ version })).rejects.toMatchObject({ code: 'case_changed' });
  });

  it('shows earlier decisions with a new submission', async () => {
    await rejectCase();
    await submitApplication(applicant);
    expect((await getCase()).details.earlierDecisions).toMatchObject([
      { isApproved: false, reason: 'Unreadable' },
    ]);
  });

  it('shows the applicant each view by an operator', async () => {
    const { details } = await getCase();
    await operator.call(mediaEndpoints.getDocument, { params: { id: details.idPhotoRef } });
    const { items } = await applicant.call(privacyEndpoints.listViews);
    expect(items).toMatchObject([{ isFile: true, item: 'front' }, { isFile: false }]);
  });
});

describe('asking again for one item', () => {
  beforeEach(() => submitApplication(applicant));

  it('resubmits the other items unchanged', async () => {
    const { videoRef, spokenDigits, documentNumber } = (await getCase()).details;
    await requestItem('selfie');
    const selfieRef = await uploadPhoto();
    await saveItems({ selfie: selfieRef });
    await applicant.call(verificationEndpoints.submitDraft);
    expect(await getCase()).toMatchObject({
      status: 'pending',
      details: { selfieRef, videoRef, spokenDigits, documentNumber },
    });
  });

  it('refuses a change to any other item', async () => {
    await requestItem('selfie');
    await expect(saveItems({ identity: newIdentity })).rejects.toMatchObject({
      code: 'item_locked',
    });
  });
});

describe('a change to a verified name', () => {
  beforeEach(async () => {
    await approveCase();
    await submitApplication(applicant, { identity: newIdentity });
  });

  it('waits for the review', async () => {
    expect(await getProfile()).toMatchObject({
      fullName: applicant.fullName,
      kycStatus: 'verified',
    });
  });

  it('applies on approval', async () => {
    await approveCase();
    expect(await getProfile()).toMatchObject(newIdentity);
  });

  it('leaves the user verified on rejection', async () => {
    await rejectCase();
    expect(await getProfile()).toMatchObject({
      fullName: applicant.fullName,
      kycStatus: 'verified',
    });
  });
});

describe('flags', () => {
  const listFlags = async () => (await getCase()).details.flags;

  it('raises none for an ordinary case', async () => {
    await submitApplication(applicant, { faceIcon: 'old-man' });
    expect(await listFlags()).toEqual([]);
  });

  it('flags a document number of another account', async () => {
    const document = { ...passport, documentNumber: '99887766' };
    await submitApplication(await createAccount(server), { document });
    await submitApplication(applicant, { document });
    expect(await listFlags()).toContainEqual({ kind: 'sharedDocument', count: 1 });
  });

  it('flags a photo of another account', async () => {
    await uploadPhoto(await createAccount(server), '555');
    await submitApplication(applicant, {
      faceIcon: 'old-woman',
      front: await uploadPhoto(applicant, '555'),
    });
    expect(await listFlags()).toEqual([{ kind: 'sharedPhoto', count: 1 }]);
  });

  it('flags a device of another account', async () => {
    const device = { installationId: randomUUID(), model: '', system: '', appVersion: '' };
    await signIn(server, await createAccount(server), device);
    await signIn(server, applicant, device);
    expect(await listFlags()).toEqual([{ kind: 'sharedDevice', count: 1 }]);
  });

  it('flags an expired document', async () => {
    await submitApplication(applicant, { document: { ...passport, documentExpiry: '2020-01-01' } });
    expect(await listFlags()).toContainEqual({ kind: 'expiredDocument', count: 1 });
  });
});

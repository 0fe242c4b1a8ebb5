import { noticeEndpoints } from '@qamariya/contracts/notices';
import { deletionEndpoints, deletionQueue } from '@qamariya/contracts/privacy';
import { recoveryQueue } from '@qamariya/contracts/recovery';
import { kycQueue, verificationEndpoints } from '@qamariya/contracts/verification';

import {
  advanceClock,
  callWithId,
  createAccount,
  DAY_SECONDS,
  signIn,
  startRecovery,
  submitApplication,
  submitRecovery,
} from '#test';

import { NOTE, PERSON } from './person';

export async function registerPerson({ server, operator }) {
  const { fullName, phone, dob, documentNumber, address, device } = PERSON;
  const person = await signIn(
    server,
    await createAccount(server, { fullName, phone, verified: false }),
    device
  );
  await callWithId(operator, kycQueue.reject, person, { reason: NOTE });
  await submitApplication(person, {
    identity: { fullName, dob },
    document: {
      documentType: 'national_id',
      documentNumber,
      documentExpiry: '2040-01-01',
      nationality: 'YE',
    },
    residence: { country: 'YE', address: address.landmark },
  });
  await callWithId(operator, kycQueue.get, person);
  await callWithId(operator, kycQueue.approve, person, { reason: NOTE });
  return person;
}

/** Moves the account to `PERSON.newPhone` and waits for the debit hold to end. */
export async function changePhone({ server, person, operator }) {
  const { phone, newPhone, dob, device } = PERSON;
  await submitRecovery(server, {
    phone: newPhone,
    newPin: person.pin,
    lostAccount: { phone, dob },
  });
  const { items } = await operator.call(recoveryQueue.list);
  await callWithId(operator, recoveryQueue.approve, items[0], { reason: NOTE });
  await advanceClock(server, DAY_SECONDS);
  return signIn(server, { ...person, phone: newPhone }, device);
}

/** Leaves a preference, a draft, a recovery challenge and a rejected deletion request behind. */
export async function createUnfinishedRecords({ server, person, operator }) {
  await person.call(noticeEndpoints.updatePreference, { body: { kind: 'ad', muted: true } });
  await person.call(verificationEndpoints.startDraft);
  await startRecovery(server, { phone: person.phone, newPin: person.pin });
  const request = await person.call(deletionEndpoints.create, {
    body: { pinDigest: person.pinDigest },
  });
  await callWithId(operator, deletionQueue.reject, request, { reason: NOTE });
}

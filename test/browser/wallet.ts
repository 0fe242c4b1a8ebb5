import { drawIdCard } from '../../dev/server/pictures';
import { chooseFile, chooseNewPin, enterPhoneAndCode, getField, pressButton } from './actions';

async function submitField(page, label, value) {
  await getField(page, label).fill(value);
  await pressButton(page, 'Continue');
}

/** Goes from an accepted sign-in code to the Home of a new account. */
export async function completeRegistration(page, { fullName, pin }) {
  await chooseNewPin(page, pin);

  await getField(page, 'Full name').fill(fullName);
  for (const name of [/Date of birth/, '1994', 'May', '14', 'Continue'])
    await pressButton(page, name);
  await chooseFile(page, 'Choose from gallery', await drawIdCard('1'));
  await pressButton(page, 'Open my account');
}

/** Goes from the welcome screen to the Home of a new account. */
export async function registerAccount(page, server, person) {
  await pressButton(page, 'Sign in or register');
  await enterPhoneAndCode(page, server, person.phone);
  await completeRegistration(page, person);
}

/** Goes from Home to the review step of an own-network remittance. */
export async function startRemittance(page, receiver, amount) {
  await pressButton(page, 'Send');
  await pressButton(page, 'Continue');
  await getField(page, 'Receiver’s name').fill(receiver.fullName);
  await submitField(page, 'Receiver’s phone', receiver.phone);
  await submitField(page, 'Amount', amount);
}

export async function submitClaim(page, { trackingCode, senderName }) {
  await pressButton(page, 'Receive');
  await getField(page, 'Tracking code').fill(trackingCode.toLowerCase());
  await getField(page, 'Sender’s name').fill(senderName);
  await pressButton(page, 'Collect');
}

/** Goes from Home to the PIN prompt of a transfer. */
export async function startTransfer(page, recipient, amount) {
  await pressButton(page, 'Transfer');
  await submitField(page, 'Phone number', recipient.phone);
  await submitField(page, 'Amount', amount);
}

/** Opens the Bills or Bundles tile of Home and submits `number`. */
export async function enterNumber(page, tileName, number) {
  await pressButton(page, tileName);
  await submitField(page, 'Phone or account number', number);
}

/** Goes from the back office's overview to the cash desk of a branch. */
export async function chooseBranch(page) {
  for (const name of ['Cash desk', /^Branch/, /Hadda branch/]) await pressButton(page, name);
}

export async function submitDeposit(page, customer, amount) {
  await pressButton(page, 'Deposit');
  await submitField(page, 'Phone number', customer.phone);
  await submitField(page, 'Amount', amount);
  await pressButton(page, 'I counted it, deposit');
}

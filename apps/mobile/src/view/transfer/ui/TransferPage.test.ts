import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp, sample } from '../../../../test/render-app';

const timeout = 20_000;

async function startTransfer(amountText) {
  const { phone } = sample.sessions.abroad.user;
  await renderApp(`/transfer?phone=${encodeURIComponent(phone)}`, { as: 'regular' });
  fireEvent.changeText(await screen.findByLabelText('Amount', {}, { timeout }), amountText);
}

async function confirmWithPin(pin) {
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByText('Enter your PIN', {}, { timeout });
  for (const digit of pin) fireEvent.press(screen.getByRole('button', { name: digit }));
  fireEvent.press(screen.getByRole('button', { name: 'Confirm and transfer' }));
}

it('opens the receipt after the correct PIN', async () => {
  await startTransfer('١٥٠');
  await confirmWithPin(sample.pin);
  expect(await screen.findByText(/Transferred to/, {}, { timeout })).toBeOnTheScreen();
});

it('keeps the PIN sheet open after a wrong PIN', async () => {
  await startTransfer('150');
  await confirmWithPin('0000');
  expect(await screen.findByText(/Wrong PIN/, {}, { timeout })).toBeOnTheScreen();
});

it('names the cause of an ambiguous amount', async () => {
  await startTransfer('50.000');
  expect(screen.getByText(/could mean thousands/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

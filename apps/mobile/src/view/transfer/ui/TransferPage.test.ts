import { formatPhone } from '@qamariya/contracts/text';
import { onlineManager } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform, Share } from 'react-native';

import {
  delayRequestsDuring,
  dropNextRequest,
  pressButton,
  renderApp,
  sample,
  waitForRequests,
} from '../../../../test/render-app';

const timeout = 20_000;

async function startTransfer(amountText) {
  const { phone } = sample.sessions.abroad.user;
  await renderApp(`/transfer?phone=${encodeURIComponent(phone)}`, { as: 'regular' });
  fireEvent.changeText(await screen.findByLabelText('Amount', {}, { timeout }), amountText);
}

async function enterPin(pin) {
  await screen.findByText('Enter your PIN', {}, { timeout });
  for (const digit of pin) pressButton(digit);
  pressButton('Confirm and transfer');
}

async function confirmWithPin(pin) {
  pressButton('Continue');
  await enterPin(pin);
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

it('tells a screen reader about an invalid amount', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await startTransfer('12,50');
  expect(announce).toHaveBeenCalledWith(expect.stringContaining('Use a point'));
});

it('names the cause of an ambiguous amount', async () => {
  await startTransfer('50.000');
  expect(screen.getByText(/could mean thousands/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('keeps a recent recipient that is chosen while a look-up is pending', async () => {
  const recentPhone = formatPhone(sample.sessions.trader.user.phone);
  await renderApp('/transfer', { as: 'regular' });
  fireEvent.changeText(screen.getByLabelText('Phone number'), sample.sessions.courier.user.phone);

  await delayRequestsDuring(async () => {
    await act(async () => pressButton('Continue'));
    fireEvent.press(screen.getByText(recentPhone));
  });
  await waitForRequests();

  expect(screen.getByLabelText('Amount')).toBeOnTheScreen();
  expect(screen.getByText(recentPhone, { exact: false })).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  it('offers a keypad with a point in a region that writes a decimal comma', async () => {
    const [locale] = getLocales();
    getLocales.mockReturnValue([{ ...locale, decimalSeparator: ',' }]);
    await startTransfer('150');
    getLocales.mockReturnValue([locale]);
    expect(screen.getByLabelText('Amount')).toHaveProp('keyboardType', 'numbers-and-punctuation');
  });
}

describe('a transfer whose connection is lost', () => {
  async function sendAndLoseConnection(options) {
    await startTransfer('150');
    dropNextRequest('/transfers', options);
    await confirmWithPin(sample.pin);
    await screen.findByText('Checking your payment', {}, { timeout });
    act(() => onlineManager.setOnline(true));
  }

  it('opens the receipt when only the reply was lost', async () => {
    await sendAndLoseConnection({ reachesServer: true });
    expect(await screen.findByText(/Transferred to/, {}, { timeout })).toBeOnTheScreen();
  });

  it('can be sent again when the request was lost', async () => {
    await sendAndLoseConnection({ reachesServer: false });
    await screen.findByText('Your payment has not reached us', {}, { timeout });
    pressButton('Try again');
    await enterPin(sample.pin);
    expect(await screen.findByText(/Transferred to/, {}, { timeout })).toBeOnTheScreen();
  });

  it('can be cancelled when the request was lost', async () => {
    await sendAndLoseConnection({ reachesServer: false });
    await screen.findByText('Your payment has not reached us', {}, { timeout });
    pressButton('Cancel this payment');
    expect(await screen.findByText(/Nothing was paid/, {}, { timeout })).toBeOnTheScreen();
  });
});

describe('the receipt of a transfer', () => {
  const { path } = sample.routes.find(({ route }) => route === '/transfers/[id]');

  beforeEach(() => renderApp(path, { as: 'regular' }));

  it('is shared as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    pressButton('Share receipt');
    pressButton('As text');
    await waitForRequests();

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('5,000') });
  });

  it('starts the same transfer again', async () => {
    pressButton('Do it again');
    await waitForRequests();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5,000');
  });
});

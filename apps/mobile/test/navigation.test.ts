import { formatPhone } from '@qamariya/contracts/text';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform, RefreshControl } from 'react-native';

import { buildQrLink } from '~/shared/qr';

import { delayRequestsDuring, renderApp, sample, waitForRequests } from './render-app';

const { phone } = sample.sessions.abroad.user;

afterEach(() => jest.restoreAllMocks());

async function openTransferLink({ from }) {
  const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  await renderApp(from, { as: 'regular' });
  const [, handleLink] = addEventListener.mock.lastCall;

  await act(() => handleLink({ url: buildQrLink('/transfer', { phone }) }));
  await waitForRequests();
}

it('finds the recipient of a QR link that the system opens', async () => {
  await openTransferLink({ from: '/help' });

  expect(screen.getByLabelText('Amount')).toBeOnTheScreen();
});

it('replaces the recipient of an open transfer with that of a QR link', async () => {
  const previousPhone = sample.sessions.trader.user.phone;
  await openTransferLink({ from: `/transfer?phone=${encodeURIComponent(previousPhone)}` });

  expect(screen.getByText(formatPhone(phone), { exact: false })).toBeOnTheScreen();
});

it.each(['/', '/activity'])(
  'shows the pull-to-refresh spinner of %s until the reply',
  async (path) => {
    const getControl = () => screen.UNSAFE_getByType(RefreshControl);
    await renderApp(path, { as: 'regular' });

    await delayRequestsDuring(async () => {
      await act(async () => getControl().props.onRefresh());
      expect(getControl().props.refreshing).toBe(true);
    });
    await waitForRequests();

    expect(getControl().props.refreshing).toBe(false);
  }
);

if (Platform.OS === 'android') {
  it('returns to the previous step on the back button', async () => {
    await renderApp(`/transfer?phone=${encodeURIComponent(phone)}`, { as: 'regular' });
    fireEvent.changeText(screen.getByLabelText('Amount'), '150');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByLabelText('Step 1 of 2')).toBeOnTheScreen();
  });

  it('goes to Home on the back button of a screen that a link opened', async () => {
    await renderApp('/rates', { as: 'regular' });

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await waitForRequests();

    expect(screen.getByText('Recent activity')).toBeOnTheScreen();
  });
}

import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { presentSystemScreen } from '~/shared/lib';

import { Overlay } from './Overlay';
import { Text } from './Text';
import { showToast, ToastHost } from './toast';

function Page({ hasOverlay }) {
  return (
    <>
      <ToastHost />
      {hasOverlay && (
        <Overlay label="Proof of delivery" onClose={jest.fn()}>
          <Text>Add photo</Text>
        </Overlay>
      )}
    </>
  );
}

jest.useFakeTimers();

it('keeps a toast visible after its overlay closes', () => {
  render(<Page hasOverlay />);
  act(() => showToast('Saved'));

  screen.rerender(<Page hasOverlay={false} />);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  it('is hidden while a system screen is open', async () => {
    render(<Page hasOverlay />);
    let closePicker;
    const picker = new Promise((resolve) => (closePicker = resolve));

    act(() => void presentSystemScreen(() => picker));
    expect(screen.queryByText('Add photo')).toBeNull();

    await act(async () => closePicker());
    expect(screen.getByText('Add photo')).toBeOnTheScreen();
  });
}

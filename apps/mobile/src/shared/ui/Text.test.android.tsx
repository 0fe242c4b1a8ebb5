import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ar' }] }));

it('marks an Arabic sentence that starts with a Latin word as right-to-left', () => {
  render(<Text>QR غير صالح</Text>);
  expect(screen.getByText('\u200fQR غير صالح')).toBeOnTheScreen();
});

it('marks a code as left-to-right', () => {
  render(<Text ltr>1234 5678</Text>);
  expect(screen.getByText('\u200e1234 5678')).toBeOnTheScreen();
});

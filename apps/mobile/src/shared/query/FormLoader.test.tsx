import { render, screen } from '@testing-library/react-native';

import { Text } from '~/shared/ui';

import { FormLoader } from './FormLoader';

jest.mock('~/shared/ui/ScreenHeader', () => ({ ScreenHeader: () => null }));

function Form({ data, dataUpdatedAt = 0 }) {
  return (
    <FormLoader title="Shop" query={{ data, dataUpdatedAt, error: null, refetch: jest.fn() }}>
      {(name) => <Text>{name}</Text>}
    </FormLoader>
  );
}

it('ignores a persisted reply that is restored after it mounted', () => {
  render(<Form />);
  screen.rerender(<Form data="Old name" dataUpdatedAt={Date.now() - 60_000} />);
  expect(screen.queryByText('Old name')).toBeNull();
});

it('mounts the form with a fresh reply', () => {
  render(<Form />);
  screen.rerender(<Form data="New name" dataUpdatedAt={Date.now()} />);
  expect(screen.getByText('New name')).toBeOnTheScreen();
});

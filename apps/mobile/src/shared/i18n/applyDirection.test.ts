import { reloadAppAsync } from 'expo';

import { durableStorage } from '~/shared/storage';

import { applyDirection } from './applyDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(async () => {
  reloadAppAsync.mockClear();
  await durableStorage.clear();
});

it('reloads once for Arabic, even when the direction fails to change', async () => {
  await applyDirection('ar');
  await applyDirection('ar');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not reload when the direction is already correct', async () => {
  await applyDirection('en');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

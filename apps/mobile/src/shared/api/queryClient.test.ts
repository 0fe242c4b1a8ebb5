import { QueryObserver } from '@tanstack/react-query';

import { queryClient, refreshQueries } from './queryClient';

it('replaces a first fetch that started before the change', async () => {
  let serverValue = 'before';
  const queryKey = ['value'];
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 10, serverValue));
  const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

  serverValue = 'after';
  await refreshQueries();

  expect(queryClient.getQueryData(queryKey)).toBe('after');
  unsubscribe();
});

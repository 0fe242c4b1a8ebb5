import { readdirSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { renderApp, ROUTES_DIRECTORY, sample } from './render-app';

const ACCOUNTS_BY_AREA = {
  admin: 'operator',
  shop: 'trader',
  courier: 'courier',
  ads: 'advertiser',
  welcome: null,
  'sign-in': null,
  recover: null,
};

const routes = readdirSync(ROUTES_DIRECTORY, { recursive: true })
  .filter((filename) => filename.endsWith('.tsx') && !filename.endsWith('_layout.tsx'))
  .map((filename) => `/${filename.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`);

/** A browser shows a string outside `Text`. A phone does not. */
function findBareStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findBareStrings);
}

afterEach(() => jest.restoreAllMocks());

it.each(routes)('renders %s with sample data', async (route) => {
  const logError = jest.spyOn(console, 'error');
  const { [route.split('/')[1]]: account = 'regular' } = ACCOUNTS_BY_AREA;
  const url = sample.urlsByRoute[route] ?? route;
  expect(url).not.toContain('[');

  await renderApp(url, { as: account });

  expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
  expect(screen.queryByText(/could not be shown|could not load|offline/)).toBeNull();
  expect([screen.toJSON()].flat().flatMap(findBareStrings)).toEqual([]);
  expect(logError).not.toHaveBeenCalled();
  // A polling timer could otherwise update the tree before the automatic cleanup.
  screen.unmount();
});

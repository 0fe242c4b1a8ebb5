import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { renderApp, sample } from './render-app';

// Each language is rendered on one platform. Most users have Android and read Arabic.
const language = Platform.OS === 'android' ? 'ar' : 'en';
const FAILURE_TEXT = {
  en: /could not be shown|could not load|offline/,
  ar: /تعذّر عرض|تعذّر التحميل|غير متصل/,
}[language];

/** A browser shows a string outside `Text`. A phone does not. */
function findBareStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findBareStrings);
}

afterEach(() => jest.restoreAllMocks());

it.each(sample.routes)('renders $route with sample data', async ({ path, accountName }) => {
  const logError = jest.spyOn(console, 'error');
  expect(path).not.toContain('[');

  await renderApp(path, { as: accountName, language });

  expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
  expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
  expect([screen.toJSON()].flat().flatMap(findBareStrings)).toEqual([]);
  expect(logError).not.toHaveBeenCalled();
  // A polling timer could otherwise update the tree before the automatic cleanup.
  screen.unmount();
});

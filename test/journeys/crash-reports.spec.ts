import { openAppPage } from '../../dev/browser/app-page';
import {
  createAccount,
  enterPhoneAndCode,
  enterPin,
  expect,
  getText,
  pressButton,
  test,
} from '../browser';

const EVENT_FIELDS = [
  'event_id',
  'exception',
  'level',
  'platform',
  'release',
  'sdk',
  'tags',
  'timestamp',
];

/** Opens the app with a DSN that the test answers itself. Its errors are intended, so none is collected. */
async function openReportingApp(browser, server, options) {
  const envelopes = [];
  async function beforeLoad(page) {
    const dsn = `${server.url.replace('//', '//key@')}/sentry/1`;
    await page.addInitScript((value) => localStorage.setItem('dev-sentry-dsn', value), dsn);
    await page.route('**/sentry/api/**', (route) => {
      envelopes.push(route.request().postData());
      return route.abort();
    });
  }
  return { envelopes, page: await openAppPage(browser, server, { ...options, beforeLoad }, []) };
}

function throwUnhandledError(page, message) {
  return page.evaluate((text) => reportError(new Error(text)), message);
}

test('crash reports hold no secret, survive an unreachable Sentry and obey the switch', async ({
  browser,
  server,
}) => {
  const account = await createAccount(server);
  const { page, envelopes } = await openReportingApp(browser, server, {
    path: '/sign-in?next=/my-data',
  });
  const code = await enterPhoneAndCode(page, server, account.phone);
  await enterPin(page);

  await page.route('**/me/devices', (route) => route.fulfill({ json: { items: [null] } }));
  await pressButton(page, /^Devices/);
  await expect(getText(page, 'This screen could not be shown')).toBeVisible();
  await expect.poll(() => envelopes.join()).toContain('TypeError');
  await page.goBack();

  const token = await page.evaluate(() => JSON.parse(sessionStorage.session).state.token);
  const secrets = [
    account.phone.slice(4),
    account.pinDigest,
    `code ${code}`,
    `PIN ${account.pin}`,
    token,
  ];
  await throwUnhandledError(page, `Leaky error: ${secrets.join(', ')}`);
  await expect.poll(() => envelopes.join()).toContain('Leaky error');

  await pressButton(page, /^Consent/);
  const consentSwitch = page.getByRole('switch', { name: 'Crash reports' });
  await consentSwitch.click();
  await expect(consentSwitch).not.toBeChecked();
  await throwUnhandledError(page, 'Error without consent');
  await consentSwitch.click();
  await expect(consentSwitch).toBeChecked();
  await throwUnhandledError(page, 'Error with consent');
  await expect.poll(() => envelopes.join()).toContain('Error with consent');

  const forbiddenTexts = [...secrets, account.fullName, account.id, 'Error without consent'];
  expect(forbiddenTexts.filter((text) => envelopes.join().includes(text))).toEqual([]);
  for (const envelope of envelopes) {
    const event = envelope.split('\n').at(-1);
    expect(Object.keys(JSON.parse(event)).sort()).toEqual(EVENT_FIELDS);
  }
  await page.context().close();
});

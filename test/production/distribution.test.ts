import { execFileSync } from 'node:child_process';
import { cp, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium } from '@playwright/test';
import { describe, expect, it, onTestFinished } from 'vitest';

import { getLaunchOptions } from '../../dev/browser/chromium';
import { findFreePorts, startProcess, waitUntil } from '../../dev/production/processes';
import { enterPin, getBalances, getField, getText, pressButton } from '../browser/actions';
import { createDirectory, createEmptyStorage, setUpProduction } from './fixtures';

const { kannel, getEnvironment } = setUpProduction();

describe('the dist directory', () => {
  it('holds no development secret or test account', async () => {
    const scriptNames = (await readdir('dist', { recursive: true })).filter((name) =>
      name.endsWith('.js')
    );
    const scripts = await Promise.all(
      scriptNames.map((name) => readFile(join('dist', name), 'utf8'))
    );
    expect(
      scriptNames.filter((_name, index) =>
        /development-only|\+96777000000|\/dev\/sms/.test(scripts[index])
      )
    ).toEqual([]);
  });

  it('runs outside the checkout over TLS, and its first operator signs in', async () => {
    const cwd = await createDirectory();
    const [port] = await findFreePorts(1);
    const phone = '+967771230002';
    const env = getEnvironment(await createEmptyStorage(), {
      PATH: process.env.PATH,
      PORT: port,
      TLS_PROXIES: '',
      TLS_CERT_FILE: 'cert.pem',
      TLS_KEY_FILE: 'key.pem',
    });
    await cp('dist', cwd, { recursive: true });
    execFileSync('npm', ['install', '--omit=dev', '--prefer-offline', `--prefix=${cwd}`], { cwd });
    execFileSync(
      'openssl',
      'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout key.pem -out cert.pem'.split(
        ' '
      ),
      { cwd, stdio: 'ignore' }
    );
    const [pin] = /\b\d{6}\b/.exec(
      execFileSync(
        'npm',
        ['start', '--silent', '--', 'create-operator', '--phone', phone, '--name', 'Arwa Saleh'],
        { cwd, env }
      )
    );
    const server = startProcess(process.execPath, ['server/main.js'], { cwd, env });
    onTestFinished(() => server.stop());
    await waitUntil('the server', () => server.output.includes('Listening'));

    const browser = await chromium.launch(getLaunchOptions());
    onTestFinished(() => browser.close());
    const page = await browser.newPage({ ignoreHTTPSErrors: true, locale: 'en' });
    const origin = `https://127.0.0.1:${port}`;
    const problems = [];
    page.on(
      'request',
      (request) =>
        /^http/.test(request.url()) &&
        !request.url().startsWith(origin) &&
        problems.push(request.url())
    );
    page.on(
      'console',
      (message) => /Content Security Policy/i.test(message.text()) && problems.push(message.text())
    );
    page.on('pageerror', (error) => problems.push(error.message));

    const response = await page.goto(origin);
    await pressButton(page, 'Sign in or register');
    await getField(page, 'Phone number').fill(phone);
    await pressButton(page, 'Send code');
    const { text } = await waitUntil('the SMS', () =>
      kannel.listMessages().find((message) => message.phone === phone)
    );
    await getField(page, 'Verification code').first().fill(/\d{6}/.exec(text)[0]);
    await enterPin(page, pin);
    await getBalances(page).waitFor();
    await page.goto(`${origin}/app/admin/kyc`);
    await getText(page, 'Nothing is waiting').waitFor();

    expect(response.headers()).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age'),
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
    expect(problems).toEqual([]);
  });
});

import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { findFreePorts, startProcess, waitUntil } from '../../dev/production/processes';

const FAKE_SMSC = '/usr/lib/kannel/test/fakesmsc';

/** fakesmsc prints a UCS-2 message as URL-encoded big-endian bytes. */
function decodeUcs2(encodedText) {
  const bytes = encodedText
    .replaceAll('+', ' ')
    .replace(/%(\w\w)/g, (_match, hex) => String.fromCharCode(parseInt(hex, 16)));
  return new TextDecoder('utf-16be').decode(Buffer.from(bytes, 'latin1'));
}

/** Starts Debian's Kannel on loopback, with its fake SMS centre as the mobile network. */
export async function startKannel(directory) {
  const [adminPort, boxPort, smscPort, sendSmsPort] = await findFreePorts(4);
  const configPath = join(directory, 'kannel.conf');
  const groups = [
    {
      group: 'core',
      'admin-port': adminPort,
      'admin-interface': '127.0.0.1',
      'admin-password': 'admin',
      'smsbox-port': boxPort,
      'smsbox-interface': '127.0.0.1',
    },
    {
      group: 'smsc',
      smsc: 'fake',
      port: smscPort,
      'our-host': '127.0.0.1',
      'connect-allow-ip': '127.0.0.1',
    },
    {
      group: 'smsbox',
      'bearerbox-host': '127.0.0.1',
      'sendsms-port': sendSmsPort,
      'sendsms-interface': '127.0.0.1',
      'global-sender': 'Qamariya',
    },
    {
      group: 'sendsms-user',
      username: 'qamariya',
      password: 'kannel-password',
      concatenation: true,
      'max-messages': 5,
    },
  ];
  await writeFile(
    configPath,
    groups
      .map((group) =>
        Object.entries(group)
          .map(([name, value]) => `${name} = ${value}\n`)
          .join('')
      )
      .join('\n')
  );

  const readStatus = async () =>
    (await fetch(`http://127.0.0.1:${adminPort}/status.txt?password=admin`)).text();
  const bearerbox = startProcess('/usr/sbin/bearerbox', [configPath]);
  // The admin port opens before the others, and a client exits if its own port is still closed.
  await waitUntil('bearerbox', async () => (await readStatus()).includes(`FAKE:${smscPort}`));
  const smsbox = startProcess('/usr/sbin/smsbox', [configPath]);
  const smsCentre = startProcess(FAKE_SMSC, [
    '-H',
    '127.0.0.1',
    '-r',
    String(smscPort),
    '-m',
    '0',
    '1 2 text unused',
  ]);
  await waitUntil('smsbox and fakesmsc', async () => /smsbox:[^]*online/.test(await readStatus()));

  return {
    url: `http://127.0.0.1:${sendSmsPort}/cgi-bin/sendsms?username=qamariya&password=kannel-password`,
    listMessages: () =>
      [...smsCentre.output.matchAll(/Got message \d+: <\S+ (\S+) ucs-2 (\S+)>/g)].map(
        ([, phone, text]) => ({ phone, text: decodeUcs2(text) })
      ),
    stop: () => Promise.all([smsCentre, smsbox, bearerbox].map((child) => child.stop('SIGKILL'))),
  };
}

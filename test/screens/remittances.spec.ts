import { activityEndpoints } from '@qamariya/contracts/activity';
import { inboundEndpoints, partnerRemittanceQueue } from '@qamariya/contracts/partner-network';
import { remittanceEndpoints } from '@qamariya/contracts/remittances';

import {
  chooseFile,
  createAccount,
  getButton,
  getField,
  pressButton,
  waitForJobs,
} from '../browser';
import { getRemittance, sendRemittance } from '../harness/remittances';
import { defineScreen } from './capture';

const QUEUE_PATH = '/admin/partner-remittances';

/** Returns the id of the newest remittance of `account` that has all of `expectedFields`. */
async function findRemittanceId(account, expectedFields) {
  const { items } = await account.call(activityEndpoints.list, { query: { type: 'remittance' } });
  const remittances = await Promise.all(items.map((item) => getRemittance(account, item)));
  return remittances.find((remittance) =>
    Object.entries(expectedFields).every(([name, value]) => remittance[name] === value)
  ).id;
}

function defineRemittanceScreen(name, expectedFields, prepare) {
  const getPath = async ({ account }) =>
    `/remittances/${await findRemittanceId(account, expectedFields)}`;
  defineScreen(name, { as: 'regular', path: getPath, prepare });
}

async function getRepeatPath({ account }) {
  return `/send?repeat=${await findRemittanceId(account, { status: 'available' })}`;
}

async function createLargeSender({ server }) {
  const account = await createAccount(server, {
    fullName: 'عبدالرحمن محمد عبدالكريم الشميري',
    balances: { YER: 999_999_999 },
  });
  await sendRemittance(account, {
    amount: 987_654_321,
    receiverName: 'عبد الرحمن عبدالكريم عبدالوهاب الشرعبي',
  });
  return account;
}

const pressContinue = ({ page, selectText }) => pressButton(page, selectText('Continue', 'متابعة'));

defineScreen('send-receiver', { as: 'regular', path: '/send', prepare: pressContinue });
defineScreen('send-amount', { as: 'regular', path: getRepeatPath });
defineScreen('send-amount-long-values', { as: createLargeSender, path: getRepeatPath });
defineScreen('send-review', { as: 'regular', path: getRepeatPath, prepare: pressContinue });

defineRemittanceScreen('remittance-available', { status: 'available' });
defineRemittanceScreen('remittance-paid', { status: 'paid', direction: 'sent', channel: 'own' });
defineRemittanceScreen('remittance-cancelled', { status: 'cancelled' });
defineRemittanceScreen('remittance-tracking', { status: 'sent' }, ({ page, selectText }) =>
  getButton(page, selectText('Do it again', 'كرّر العملية')).scrollIntoViewIfNeeded()
);
defineScreen('remittance-incoming', {
  as: 'regular',
  async path({ account }) {
    const { items } = await account.call(remittanceEndpoints.listIncoming);
    return `/remittances/${items[0].id}`;
  },
});

defineScreen('receive-voucher', {
  as: 'unverified',
  async path({ people }) {
    const { items } = await people.regular.call(remittanceEndpoints.listIncoming);
    return `/receive?code=${items[0].trackingCode}`;
  },
  async prepare({ page, selectText, people }) {
    await getField(page, selectText('Sender’s name', 'اسم المرسل')).fill(people.abroad.fullName);
    await pressButton(page, selectText('Collect', 'استلم الحوالة'));
    await getButton(page, selectText('Done', 'تم')).waitFor();
  },
});

defineScreen('admin-partner-remittance-case', {
  as: 'operator',
  wide: true,
  async path({ account }) {
    const { items } = await account.call(partnerRemittanceQueue.list);
    return `${QUEUE_PATH}?case=${items.find((item) => item.flagCount > 0).id}`;
  },
});
defineScreen('admin-inbound-remittance', {
  as: 'operator',
  wide: true,
  async path({ account }) {
    const { items } = await account.call(inboundEndpoints.list);
    return `${QUEUE_PATH}/inbound?remittance=${items[0].id}`;
  },
});
defineScreen('admin-inbound-import', {
  as: 'operator',
  path: `${QUEUE_PATH}/import`,
  async prepare({ page, selectText }) {
    const sheet = [
      'Reference,Sender,Receiver,Phone,Amount,Currency',
      'BN-1,علي أحمد العمري,آمنة محمد العمري,712345601,500,SAR',
      'BN-2,علي أحمد العمري,سعيد محمد العمري,7123,300,ريال',
    ].join('\n');
    await pressButton(page, selectText('Al Bun Exchange', 'البُن للصرافة'));
    await chooseFile(page, selectText('Choose a file', 'اختر ملفاً'), Buffer.from(sheet), {
      name: 'today.csv',
      mimeType: 'text/csv',
    });
  },
});
defineScreen('admin-partners', {
  as: 'operator',
  wide: true,
  path: ({ server }) => `/admin/settings/partners?record=${server.partner.id}`,
});
defineScreen('admin-outbound-late-failure', {
  as: 'operator',
  async path({ server }) {
    const sender = await createAccount(server, { balances: { SAR: 100_000 } });
    const { id } = await sendRemittance(sender, { partnerId: server.partner.id, currency: 'SAR' });
    await waitForJobs(server);
    for (const status of ['paid', 'failed'])
      await server.partner.sendMessage({ type: 'remittance.updated', id, status });
    return `${QUEUE_PATH}?case=${id}`;
  },
});

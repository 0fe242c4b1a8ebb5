import { deletionEndpoints, deletionQueue } from '@qamariya/contracts/privacy';
import { recoveryQueue } from '@qamariya/contracts/recovery';
import { kycQueue, verificationEndpoints } from '@qamariya/contracts/verification';

import {
  chooseFile,
  createAccount,
  drawIdCard,
  getButton,
  pressButton,
  submitApplication,
  submitRecovery,
} from '../browser';
import { defineScreen } from './capture';

const path = '/verification';

async function createApplicant({ server }) {
  const account = await createAccount(server, {
    fullName: 'عبدالرحمن محمد عبدالكريم الشميري',
    verified: false,
  });
  await submitApplication(account);
  return account;
}

function createApplicantToRedo(item) {
  return async (sample) => {
    const account = await createApplicant(sample);
    const body = { item, reason: 'الضوء منعكس على رقم الهوية' };
    await sample.people.operator.call(verificationEndpoints.requestItem, { params: account, body });
    return account;
  };
}

async function startRedo({ page, selectText }) {
  await pressButton(page, selectText('Redo this item', 'أعد هذه الخطوة'));
  await page.getByRole('img', { name: /^(Step|الخطوة) 1/ }).waitFor();
}

async function previewPhoto({ page, selectText }) {
  await startRedo({ page, selectText });
  await chooseFile(
    page,
    selectText('Choose from gallery', 'اختر من المعرض'),
    await drawIdCard('5172')
  );
  await getButton(page, selectText('Use this photo', 'اعتمد هذه الصورة')).waitFor();
}

function buildCasePath(queue, q) {
  return async ({ account }) => {
    const { items } = await account.call(queue.list, { query: { q } });
    return `/admin/${queue.name}?case=${items[0].id}`;
  };
}

defineScreen('verification-incomplete', { as: 'unverified', path });
defineScreen('verification-in-review', { as: createApplicant, path });
defineScreen('verification-item-requested', { as: createApplicantToRedo('front'), path });
for (const item of ['identity', 'document', 'residence', 'video']) {
  defineScreen(`verification-${item}`, {
    as: createApplicantToRedo(item),
    path,
    prepare: startRedo,
  });
}
defineScreen('verification-photo', {
  as: createApplicantToRedo('front'),
  path,
  prepare: previewPhoto,
});
defineScreen('verification-previous-step', {
  as: ({ server }) => createAccount(server, { verified: false }),
  path,
  async prepare({ page, selectText }) {
    await pressButton(page, selectText('Complete verification', 'أكمل التوثيق'));
    await page.getByRole('img', { name: /^(Step|الخطوة) 2/ }).waitFor();
    await pressButton(page, selectText('Back', 'رجوع'));
  },
});
defineScreen('transfer-in-review', { as: createApplicant, path: '/transfer' });
defineScreen('verification-review', {
  as: createApplicantToRedo('document'),
  path,
  async prepare({ page, selectText }) {
    await startRedo({ page, selectText });
    await pressButton(page, selectText('Continue', 'متابعة'));
    await getButton(page, selectText('Send for review', 'أرسل للمراجعة')).waitFor();
  },
});

defineScreen('my-data-recovery-alert', {
  async as({ server }) {
    const account = await createAccount(server);
    await submitRecovery(server, { phone: account.phone, newPin: '1357' });
    return account;
  },
  path: '/my-data',
});

defineScreen('delete-account-visitor', { path: '/delete-account' });
defineScreen('delete-account-requested', {
  async as({ server }) {
    const account = await createAccount(server);
    await account.call(deletionEndpoints.create, { body: { pinDigest: account.pinDigest } });
    return account;
  },
  path: '/delete-account',
});

defineScreen('admin-kyc-case', {
  as: 'operator',
  path: buildCasePath(kycQueue, 'سمية'),
  wide: true,
});
defineScreen('admin-kyc-zoom', {
  as: 'operator',
  path: buildCasePath(kycQueue, 'سمية'),
  prepare: ({ page, selectText }) =>
    pressButton(page, selectText('Enlarge: Front of the ID', 'تكبير: الوجه الأمامي للهوية')),
});
defineScreen('admin-recovery-case', {
  as: 'operator',
  path: buildCasePath(recoveryQueue),
  wide: true,
});
defineScreen('admin-deletion-case', {
  as: 'operator',
  path: buildCasePath(deletionQueue),
  wide: true,
});

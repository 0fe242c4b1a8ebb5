import { activityEndpoints } from '@qamariya/contracts/activity';
import { booksEndpoints } from '@qamariya/contracts/books';
import { cashApprovalsQueue, cashEndpoints } from '@qamariya/contracts/cash-desk';

import { getMainBranch } from '../../dev/server/reference-data/branches';
import { createAccount, getField, getText, pressButton, waitForJobs } from '../browser';
import { createWithdrawal } from '../harness/cash-desk';
import { defineScreen } from './capture';

async function findOperationId(account, kind) {
  const query = { type: 'cash', status: 'completed' };
  const { items } = await account.call(activityEndpoints.list, { query });
  return items.find((item) => item.kind === kind).id;
}

async function getOpenWithdrawal(account) {
  return (await account.call(cashEndpoints.listOpenWithdrawals)).items[0];
}

async function listCaseIds(operator) {
  return (await operator.call(cashApprovalsQueue.list)).items.map((item) => item.id);
}

async function chooseBranch({ page, selectText }) {
  await pressButton(page, selectText(/^Branch/, /^الفرع/));
  await pressButton(page, selectText(/Al Zubairi/, /الزبيري/));
}

async function continueAtBranch({ page, selectText }) {
  await pressButton(page, selectText('Continue', 'متابعة'));
  await chooseBranch({ page, selectText });
}

async function getPartnerPath({ account }) {
  const { items } = await account.call(booksEndpoints.listPartnerPositions);
  return `/admin/books/partners/${items.find(({ balances }) => balances.length > 0).id}`;
}

async function createWealthyAccount({ server }) {
  const account = await createAccount(server, { balances: { YER: 987_654_321 } });
  await createWithdrawal(account, 123_456_789);
  return account;
}

defineScreen('cash-from-abroad', { as: 'abroad', path: '/cash' });
defineScreen('cash-withdraw', {
  as: 'regular',
  path: '/cash/withdraw',
  prepare: ({ page, selectText }) => getField(page, selectText('Amount', 'المبلغ')).fill('25,000'),
});
defineScreen('cash-voucher', {
  as: 'regular',
  path: async ({ account }) => `/cash/${(await getOpenWithdrawal(account)).id}`,
});
defineScreen('cash-receipt', {
  as: 'regular',
  path: async ({ account }) => `/cash/${await findOperationId(account, 'deposit')}`,
});

defineScreen('cash-desk', {
  as: 'operator',
  path: '/admin/cash-desk',
  prepare: chooseBranch,
  wide: true,
});
defineScreen('cash-desk-deposit', {
  as: 'operator',
  path: ({ people }) =>
    `/admin/cash-desk/deposit?phone=${encodeURIComponent(people.regular.phone)}`,
  async prepare({ page, selectText }) {
    await continueAtBranch({ page, selectText });
    await getField(page, selectText('Amount', 'المبلغ')).fill('1,500,000');
  },
});
defineScreen('cash-desk-code', {
  as: 'operator',
  path: '/admin/cash-desk/payout?code=4821 0937 5526',
});
defineScreen('cash-desk-payee', {
  as: 'operator',
  path: async ({ people }) =>
    `/admin/cash-desk/payout?code=${(await getOpenWithdrawal(people.regular)).voucher.code}`,
  prepare: continueAtBranch,
});
defineScreen('cash-desk-receipt', {
  as: 'operator',
  path: async ({ people }) =>
    `/admin/cash-desk/${await findOperationId(people.regular, 'withdrawal')}`,
});
defineScreen('cash-desk-pending', {
  as: 'secondOperator',
  path: async ({ account }) => `/admin/cash-desk/${(await listCaseIds(account))[1]}`,
});
defineScreen('cash-desk-report', {
  as: 'operator',
  path: '/admin/cash-desk/report',
  prepare: chooseBranch,
});
defineScreen('cash-approvals', {
  as: 'operator',
  path: async ({ account }) => `/admin/cash-approvals?case=${(await listCaseIds(account))[0]}`,
  wide: true,
});
defineScreen('branches-editor', {
  as: 'operator',
  path: async ({ server }) => `/admin/settings/branches?record=${(await getMainBranch(server)).id}`,
  wide: true,
});

defineScreen('books-income', { as: 'operator', path: '/admin/books?report=income' });
defineScreen('books-partners', { as: 'operator', path: '/admin/books?report=partners' });
defineScreen('books-checks', { as: 'operator', path: '/admin/books?report=checks' });
defineScreen('books-partner-account', { as: 'operator', path: getPartnerPath });
defineScreen('books-settlement', {
  as: 'operator',
  path: getPartnerPath,
  prepare: ({ page, selectText }) =>
    pressButton(page, selectText('Record a settlement', 'تسجيل تسوية')),
});
defineScreen('books-difference', {
  as: 'operator',
  path: '/admin/books?report=checks',
  async prepare({ server, account, page, selectText }) {
    const addToBalance = (amount) =>
      server.context.db.$client.query(
        `update wallets set balance = balance + $1 where user_id = $2 and currency = 'YER'`,
        [amount, account.id]
      );
    await addToBalance(700);
    await pressButton(page, selectText('Check now', 'افحص الآن'));
    await getText(page, selectText('The check has started', 'بدأ الفحص')).waitFor();
    await waitForJobs(server);
    await addToBalance(-700);
    await page.reload();
  },
});
defineScreen('statement-long-values', {
  as: createWealthyAccount,
  path: '/statement',
  async prepare({ page, selectText }) {
    await pressButton(page, selectText(/^Period/, /^الفترة/));
    await pressButton(page, selectText('Other dates', 'فترة أخرى'));
  },
});

import { identityEndpoints } from '@qamariya/contracts/identity';

import { findAccount } from '../../dev/server/accounts';
import { loadSampleData } from '../../dev/server/sample-data';
import { startTemporaryServer } from '../../dev/server/temporary-server';
import { TEST_ACCOUNTS, TEST_PIN } from '../../dev/server/test-accounts';

// The component tests fork this script. It serves sample data until they disconnect.
const server = await startTemporaryServer();
await loadSampleData(server);

const people = {};
const sessions = {};
for (const [name, { phone }] of Object.entries(TEST_ACCOUNTS)) {
  people[name] = await findAccount(server, phone);
  sessions[name] = {
    token: people[name].token,
    user: await people[name].call(identityEndpoints.getProfile),
  };
}

const DELIVERED_ORDERS_QUERY = `select id from orders where buyer_id = '${people.regular.id}' and status = 'delivered'`;

/** For each URL with an `[id]`, a query for a record that the route's test account may open. */
const ID_QUERIES = {
  '/admin/books/partners/[id]': 'select id from partners',
  '/admin/cash-desk/[id]': 'select id from cash_operations',
  '/ads/[id]': `select id from ads where advertiser_id = '${people.advertiser.id}'`,
  '/bills/[id]': `select id from bill_payments where kind = 'bill' and user_id = '${people.regular.id}'`,
  '/bundles/[id]': `select id from bill_payments where kind = 'bundle' and user_id = '${people.regular.id}'`,
  '/cash/[id]': `select id from cash_operations where user_id = '${people.regular.id}'`,
  '/checkout/[id]': `select checkout_id as id from orders where buyer_id = '${people.regular.id}'`,
  '/courier/hand-ins/[id]': `select id from courier_cash_movements where kind = 'branch_hand_in'`,
  '/courier/job?id=[id]': `select id from orders where status in ('ready', 'picked_up') and courier_id = '${people.courier.id}'`,
  '/exchange/[id]': `select id from exchanges where user_id = '${people.regular.id}'`,
  '/orders/[id]': `select id from orders where buyer_id = '${people.regular.id}'`,
  '/products/[id]': 'select id from products',
  '/products/[id]/reviews': 'select product_id as id from reviews',
  '/refunds/new?orderId=[id]': DELIVERED_ORDERS_QUERY,
  '/reviews/new?orderId=[id]': DELIVERED_ORDERS_QUERY,
  '/remittances/[id]': `select id from remittances where sender_id = '${people.regular.id}'`,
  '/shop/products/[id]': `select id from products where shop_id = (select id from shops where owner_id = '${people.trader.id}')`,
  '/shops/[id]': `select id from shops where owner_id = '${people.trader.id}'`,
  '/transfers/[id]': `select id from transfers where from_user_id = '${people.regular.id}'`,
};

const urlsByRoute = {};
for (const [urlPattern, query] of Object.entries(ID_QUERIES)) {
  const [route] = urlPattern.split('?');
  const { rows } = await server.context.db.$client.query(`${query} order by 1 limit 1`);
  if (rows[0]) urlsByRoute[route] = urlPattern.replace('[id]', rows[0].id);
}

process.send({ url: server.url, pin: TEST_PIN, sessions, urlsByRoute });
process.once('disconnect', () => server.stop());

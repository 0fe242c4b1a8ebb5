import { readdirSync } from 'node:fs';

import type { DevServer } from './dev-server';
import { TEST_ACCOUNTS, type TestAccountName } from './test-accounts';

const ROUTES_DIRECTORY = new URL('../../apps/mobile/src/app', import.meta.url);

/** The account for each first path segment, where it is not `regular`. `null` means signed out. */
const ACCOUNTS_BY_AREA: Record<string, TestAccountName | null> = {
  admin: 'operator',
  shop: 'trader',
  courier: 'courier',
  ads: 'advertiser',
  welcome: null,
  'sign-in': null,
  recover: null,
};

function selectUserId(name: TestAccountName): string {
  return `(select id from users where phone = '${TEST_ACCOUNTS[name].phone}')`;
}

const DELIVERED_ORDERS_QUERY = `select id from orders where buyer_id = ${selectUserId('regular')} and status = 'delivered'`;

/** For each URL with an `[id]`, a query for a record that the route's test account may open. */
const ID_QUERIES: Record<string, string> = {
  '/admin/books/partners/[id]': 'select id from partners',
  '/admin/cash-desk/[id]': 'select id from cash_operations',
  '/ads/[id]': `select id from ads where advertiser_id = ${selectUserId('advertiser')}`,
  '/bills/[id]': `select id from bill_payments where kind = 'bill' and user_id = ${selectUserId('regular')}`,
  '/bundles/[id]': `select id from bill_payments where kind = 'bundle' and user_id = ${selectUserId('regular')}`,
  '/cash/[id]': `select id from cash_operations where user_id = ${selectUserId('regular')}`,
  '/checkout/[id]': `select checkout_id as id from orders where buyer_id = ${selectUserId('regular')}`,
  '/courier/hand-ins/[id]': `select id from courier_cash_movements where kind = 'branch_hand_in'`,
  '/courier/job?id=[id]': `select id from orders where status in ('ready', 'picked_up') and courier_id = ${selectUserId('courier')}`,
  '/exchange/[id]': `select id from exchanges where user_id = ${selectUserId('regular')}`,
  '/orders/[id]': `select id from orders where buyer_id = ${selectUserId('regular')}`,
  '/products/[id]': 'select id from products',
  '/products/[id]/reviews': 'select product_id as id from reviews',
  '/refunds/new?orderId=[id]': DELIVERED_ORDERS_QUERY,
  '/reviews/new?orderId=[id]': DELIVERED_ORDERS_QUERY,
  '/remittances/[id]': `select id from remittances where sender_id = ${selectUserId('regular')}`,
  '/shop/products/[id]': `select id from products where shop_id = (select id from shops where owner_id = ${selectUserId('trader')})`,
  '/shops/[id]': `select id from shops where owner_id = ${selectUserId('trader')}`,
  '/transfers/[id]': `select id from transfers where from_user_id = ${selectUserId('regular')}`,
};

export interface SampleRoute {
  route: string;
  path: string;
  accountName: TestAccountName | null;
}

/** Returns a path that opens `route` on the sample data. */
export async function findSamplePath(server: DevServer, route: string): Promise<string> {
  const urlPattern = Object.keys(ID_QUERIES).find((pattern) => pattern.split('?')[0] === route);
  if (!urlPattern) return route;
  const { rows } = await server.context.db.$client.query<{ id: string }>(
    `${ID_QUERIES[urlPattern]} order by 1 limit 1`
  );
  if (!rows[0]) throw new Error(`The sample data has no record for ${route}`);
  return urlPattern.replace('[id]', rows[0].id);
}

/** Lists every route of the app, with the test account that opens it. */
export function listRoutes(): Omit<SampleRoute, 'path'>[] {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filename) => filename.endsWith('.tsx') && !filename.endsWith('_layout.tsx'))
    .map((filename) => {
      const route = `/${filename.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`;
      const [, area = ''] = route.split('/');
      const { [area]: accountName = 'regular' } = ACCOUNTS_BY_AREA;
      return { route, accountName };
    });
}

export function listSampleRoutes(server: DevServer): Promise<SampleRoute[]> {
  return Promise.all(
    listRoutes().map(async (entry) => ({
      ...entry,
      path: await findSamplePath(server, entry.route),
    }))
  );
}

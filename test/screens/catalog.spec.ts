import {
  favouriteEndpoints,
  productEndpoints,
  shopEndpoints,
  shopQueue,
} from '@qamariya/contracts/catalog';
import { orderEndpoints } from '@qamariya/contracts/orders';
import { reportQueue } from '@qamariya/contracts/reviews';

import { createAccount, getButton, getField, getText, pressButton } from '../browser';
import { defineScreen } from './capture';

async function findHoney({ server }) {
  const { items } = await server.call(productEndpoints.list, { query: { q: 'عسل سدر دوعني' } });
  return items[0];
}

const getProductPath = async (sample) => `/products/${(await findHoney(sample)).id}`;

async function getCasePath(account, queue, { state = 'open', index = 0 } = {}) {
  const { items } = await account.call(queue.list, { query: { state } });
  return `${queue.list.path}?case=${items.at(index).id}`;
}

async function createApplicant({ server, people }, rejectionReason) {
  const applicant = await createAccount(server);
  const { id } = await applicant.call(shopEndpoints.apply, {
    body: {
      name: 'بيت البن',
      governorate: 'YE-SA',
      district: 'حدة',
      landmark: 'جوار البريد',
      phone: applicant.phone,
    },
  });
  if (rejectionReason)
    await people.operator.call(shopQueue.reject, {
      params: { id },
      body: { reason: rejectionReason },
    });
  return applicant;
}

async function searchStore(page, searchText, expectedText) {
  await page.getByRole('searchbox').fill(searchText);
  await getText(page, expectedText).waitFor();
}

defineScreen('store', { path: '/store', wide: true });
defineScreen('store-correction', {
  path: '/store',
  prepare: ({ page }) => searchStore(page, 'عطزر', /Showing results|نعرض نتائج/),
});
defineScreen('store-no-matches', {
  path: '/store',
  prepare: ({ page }) => searchStore(page, 'غواصة', /Nothing matches|لا توجد نتائج/),
});
defineScreen('store-filters', {
  path: '/store',
  prepare: ({ page, selectText }) =>
    pressButton(page, selectText('Sort and filter', 'الترتيب والتصفية')),
});
defineScreen('product', { as: 'regular', path: getProductPath, wide: true });
defineScreen('product-end', {
  path: getProductPath,
  async prepare({ page, selectText }) {
    await getText(page, selectText('More from this shop', 'المزيد من هذا المتجر')).waitFor();
    await getButton(
      page,
      selectText('Report this product', 'الإبلاغ عن هذا المنتج')
    ).scrollIntoViewIfNeeded();
  },
});
defineScreen('product-report', {
  as: 'regular',
  path: getProductPath,
  prepare: ({ page, selectText }) =>
    pressButton(page, selectText('Report this product', 'الإبلاغ عن هذا المنتج')),
});
defineScreen('product-reviews', {
  path: async (sample) => `${await getProductPath(sample)}/reviews`,
});
defineScreen('favourites', {
  as: 'regular',
  async path(sample) {
    await sample.account.call(favouriteEndpoints.add, { params: await findHoney(sample) });
    return '/favourites';
  },
});
defineScreen('review-form', {
  as: 'regular',
  async path({ account }) {
    const { items } = await account.call(orderEndpoints.list, { query: { status: 'delivered' } });
    return `/reviews/new?orderId=${items[0].id}`;
  },
  prepare: ({ page }) => page.getByRole('radio').nth(3).click(),
});

defineScreen('shop-apply', { as: 'subscriber', path: '/shop/apply' });
defineScreen('shop-apply-pickup', {
  as: 'subscriber',
  path: '/shop/apply',
  async prepare({ page, selectText }) {
    await getField(page, selectText('Shop name', 'اسم المتجر')).fill('بيت البن');
    await pressButton(page, selectText('Continue', 'متابعة'));
  },
});
defineScreen('shop-apply-pending', {
  as: (sample) => createApplicant(sample),
  path: '/shop/apply',
});
defineScreen('shop-apply-rejected', {
  as: (sample) => createApplicant(sample, 'العنوان غير واضح. اذكر اسم الشارع'),
  path: '/shop/apply',
});
defineScreen('shop-product-new', {
  as: 'trader',
  path: '/shop/products/new',
  prepare: ({ page, selectText }) => pressButton(page, selectText('Publish product', 'نشر المنتج')),
});
defineScreen('shop-product-edit', {
  as: 'trader',
  path: async (sample) => `/shop${await getProductPath(sample)}`,
});

defineScreen('admin-shops', {
  as: 'operator',
  path: ({ account }) => getCasePath(account, shopQueue),
  wide: true,
});
defineScreen('admin-shops-approved', {
  as: 'operator',
  path: ({ account }) => getCasePath(account, shopQueue, { state: 'decided', index: -1 }),
});
defineScreen('admin-reports-review', {
  as: 'operator',
  path: ({ account }) => getCasePath(account, reportQueue),
});
defineScreen('admin-reports-product', {
  as: 'operator',
  path: ({ account }) => getCasePath(account, reportQueue, { index: 1 }),
  wide: true,
});
defineScreen('admin-categories', {
  as: 'operator',
  path: '/admin/settings/categories?record=new',
  wide: true,
});

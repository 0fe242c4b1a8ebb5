import { adEndpoints, adQueue } from '@qamariya/contracts/ads';

import { chooseFile, drawPicture, getButton, getField, getSheet, pressButton } from '../browser';
import { defineScreen } from './capture';

async function findAdPath(advertiser, status) {
  const { items } = await advertiser.call(adEndpoints.list);
  return `/ads/${items.findLast((ad) => ad.status === status).id}`;
}

async function fillContent({ page, selectText }) {
  await getField(page, selectText('Title', 'عنوان الإعلان')).fill(
    selectText('Adeni incense for Eid', 'بخور عدني أصلي للعيد')
  );
  await pressButton(page, selectText(/^Links to/, /^وجهة الإعلان/));
  await pressButton(getSheet(page), selectText('Store', 'المتجر'));
  await chooseFile(
    page,
    selectText('Add photo', 'إضافة صورة'),
    await drawPicture('amphora', { background: '#F3DFC1' })
  );
  await getButton(page, selectText('Remove photo', 'حذف الصورة')).waitFor();
}

async function openScheduleStep({ page, selectText }) {
  await fillContent({ page, selectText });
  await pressButton(page, selectText('Continue', 'متابعة'));
  await page.getByRole('radiogroup').waitFor();
}

defineScreen('ads-register', { as: 'regular', path: '/ads' });
defineScreen('ad-live', { as: 'advertiser', path: ({ account }) => findAdPath(account, 'live') });
defineScreen('ad-rejected', {
  as: 'advertiser',
  path: ({ account }) => findAdPath(account, 'rejected'),
});
defineScreen('new-ad-content', { as: 'advertiser', path: '/ads/new', prepare: fillContent });
defineScreen('new-ad-schedule', { as: 'advertiser', path: '/ads/new', prepare: openScheduleStep });
defineScreen('new-ad-budget', {
  as: 'advertiser',
  path: '/ads/new',
  async prepare({ page, selectText }) {
    await openScheduleStep({ page, selectText });
    await pressButton(page, selectText('Continue', 'متابعة'));
    await getField(page, selectText('Amount', 'المبلغ')).fill('25,000');
  },
});
defineScreen('admin-ad-case', {
  as: 'operator',
  async path({ account }) {
    const { items } = await account.call(adQueue.list);
    return `/admin/ads?case=${items[0].id}`;
  },
  wide: true,
});

import {
  courierCashEndpoints,
  courierEndpoints,
  exceptionQueue,
} from '@qamariya/contracts/delivery';

import { createAccount, getButton, pressButton } from '../browser';
import { listJobs } from '../harness/delivery';
import { defineScreen } from './capture';

function pressInOrder(...labels) {
  return async ({ page, selectText }) => {
    for (const [english, arabic] of labels)
      await getButton(page, selectText(english, arabic)).first().click();
  };
}

function findJobPath(prefix, isMatch) {
  return async ({ people }) => prefix + (await listJobs(people.courier)).find(isMatch).id;
}

function findExceptionPath(title) {
  return async ({ account }) => {
    const { items } = await account.call(exceptionQueue.list);
    return `/admin/delivery-exceptions?case=${items.find((item) => item.title.startsWith(title)).id}`;
  };
}

const NO_CODE = ['The buyer has no code', 'المشتري لا يملك الرمز'];
const DELIVER = ['Confirm delivery', 'تأكيد التسليم'];
const FIRST_ORDER = [/^Order \d+/, /^الطلب \d+/];
const isPostponed = (job) => job.stage === 'in_transit' && job.attempts.length > 0;
const postponedJob = { as: 'courier', path: findJobPath('/courier/job?id=', isPostponed) };
const courierCase = {
  as: 'operator',
  path: ({ people }) => `/admin/couriers?case=${people.courier.id}`,
};

defineScreen('courier-application', { as: 'regular', path: '/courier' });
defineScreen('courier-application-pending', {
  async as({ server }) {
    const account = await createAccount(server);
    await account.call(courierEndpoints.apply, {
      body: { governorates: ['YE-IB'], vehicle: 'car' },
    });
    return account;
  },
  path: '/courier',
});
defineScreen('courier-jobs-next', {
  as: 'courier',
  path: '/courier',
  prepare: ({ page, selectText }) =>
    getButton(
      page,
      selectText('Area and vehicle', 'منطقة العمل ووسيلة النقل')
    ).scrollIntoViewIfNeeded(),
});
defineScreen('courier-jobs-offline', {
  as: 'courier',
  path: '/courier',
  async prepare({ page, selectText }) {
    await pressButton(page, selectText(...DELIVER));
    await page.route(
      (url) => !url.pathname.startsWith('/app'),
      (route) => route.abort()
    );
    await pressButton(page.getByRole('dialog'), selectText(...DELIVER));
    await pressButton(page, selectText('Picked up', 'استلمت الطرد'));
  },
});
defineScreen('courier-cash-delivery', {
  as: 'courier',
  path: '/courier',
  prepare: pressInOrder(DELIVER),
});
defineScreen('courier-attempt', {
  as: 'courier',
  path: '/courier',
  prepare: pressInOrder(["Couldn't deliver", 'تعذّر التسليم']),
});
defineScreen('courier-job', postponedJob);
defineScreen('courier-code', { ...postponedJob, prepare: pressInOrder(DELIVER) });
defineScreen('courier-proof', {
  ...postponedJob,
  prepare: pressInOrder(DELIVER, NO_CODE),
});
defineScreen('courier-proof-camera', {
  ...postponedJob,
  prepare: pressInOrder(DELIVER, NO_CODE, ['Add photo', 'إضافة صورة']),
});
defineScreen('courier-hand-in-receipt', {
  as: 'courier',
  async path({ account }) {
    const { items } = await account.call(courierCashEndpoints.listMovements);
    return `/courier/hand-ins/${items.find(({ kind }) => kind === 'branch_hand_in').id}`;
  },
});

defineScreen('order-delivery-attempt', {
  as: 'regular',
  path: findJobPath('/orders/', isPostponed),
});
defineScreen('order-delivery-proof', {
  as: 'regular',
  path: findJobPath('/orders/', (job) => job.stage === 'awaiting_confirmation'),
});
defineScreen('order-delivery-return', {
  as: 'trader',
  path: findJobPath('/orders/', (job) => job.stage === 'returning'),
});
defineScreen('order-delivery-slip', {
  as: 'trader',
  path: findJobPath('/orders/', (job) => job.stage === 'assigned' && job.payMethod === 'cod'),
  prepare: pressInOrder(['Parcel slip', 'ملصق الطرد']),
});

defineScreen('admin-dispatch-job', {
  as: 'operator',
  path: '/admin/dispatch',
  prepare: pressInOrder(FIRST_ORDER),
});
defineScreen('admin-dispatch-assign', {
  as: 'operator',
  path: '/admin/dispatch',
  prepare: pressInOrder(FIRST_ORDER, ['Reassign', 'نقل إلى مندوب آخر']),
});
defineScreen('admin-courier', { ...courierCase, wide: true });
defineScreen('admin-courier-hand-in', {
  ...courierCase,
  prepare: pressInOrder(['Receive cash', 'استلام العهدة']),
});
defineScreen('admin-exception-short-cash', {
  as: 'operator',
  path: findExceptionPath('Short cash'),
  wide: true,
});
defineScreen('admin-exception-proof', { as: 'operator', path: findExceptionPath('Photo proof') });
defineScreen('admin-exception-conflict', {
  as: 'operator',
  path: findExceptionPath('Late report'),
});
defineScreen('admin-routes', {
  as: 'operator',
  path: '/admin/settings/routes?record=YE-SA_YE-AD',
  wide: true,
});

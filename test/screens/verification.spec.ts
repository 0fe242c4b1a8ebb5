import { defineScreen } from './capture';

defineScreen('admin-kyc-case', {
  as: 'operator',
  path: ({ people }) => `/admin/kyc?case=${people.unverified.id}`,
  wide: true,
});

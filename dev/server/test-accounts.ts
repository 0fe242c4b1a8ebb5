import type { AccountOptions } from './accounts';

export const TEST_PIN = '2580';

export const TEST_ACCOUNTS = {
  operator: {
    description: 'Operator',
    phone: '+967770000001',
    fullName: 'أروى محمد الصبري',
    roles: ['operator'],
  },
  secondOperator: {
    description: 'Second operator',
    phone: '+967770000002',
    fullName: 'خالد عبده الشرعبي',
    roles: ['operator'],
  },
  subscriber: {
    description: 'Verified, with 100,000 YER',
    phone: '+967770000003',
    fullName: 'سالم ناصر أحمد',
    balances: { YER: 100_000 },
  },
  regular: {
    description: 'Verified, with a long history',
    phone: '+967770000004',
    fullName: 'صالح أحمد العمري',
    balances: { YER: 950_000, USD: 62_050, SAR: 240_000 },
  },
  unverified: {
    description: 'Unverified',
    phone: '+967770000005',
    fullName: 'هدى سالم عمر',
    verified: false,
    balances: { YER: 20_000 },
  },
  trader: {
    description: 'Trader',
    phone: '+967770000006',
    fullName: 'عمر سعيد باوزير',
    roles: ['trader'],
    balances: { YER: 150_000 },
  },
  courier: {
    description: 'Courier',
    phone: '+967770000007',
    fullName: 'نبيل قاسم الريمي',
    roles: ['courier'],
    balances: { YER: 120_000 },
  },
  advertiser: {
    description: 'Advertiser',
    phone: '+967770000008',
    fullName: 'مها أحمد زيد',
    roles: ['advertiser'],
    balances: { YER: 500_000 },
  },
  abroad: {
    description: 'Verified, living abroad',
    phone: '+966500000009',
    fullName: 'فاطمة علي حسن',
    balances: { YER: 600_000, SAR: 500_000 },
  },
} as const satisfies Record<string, AccountOptions & { description: string }>;

export type TestAccountName = keyof typeof TEST_ACCOUNTS;

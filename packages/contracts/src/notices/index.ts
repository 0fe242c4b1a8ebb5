export const NOTICE_KINDS = [
  'money',
  'remittance',
  'bill',
  'order',
  'job',
  'shop',
  'ad',
  'account',
  'security',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

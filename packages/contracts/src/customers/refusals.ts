import { defineRefusal } from '../http';
import type { LocalizedText } from '../language';
import type { GrantableRole } from './roles';

const PREREQUISITES: Record<GrantableRole, LocalizedText> = {
  operator: {
    en: 'An operator needs a verified identity',
    ar: 'يلزم توثيق هوية العميل قبل تعيينه موظفاً',
  },
  trader: { en: 'A trader needs an approved shop', ar: 'تلزم الموافقة على متجر العميل أولاً' },
  courier: {
    en: 'A courier needs an approved application',
    ar: 'تلزم الموافقة على طلب انضمامه مندوباً أولاً',
  },
  advertiser: {
    en: 'An advertiser needs a registered company',
    ar: 'يلزم أن يسجّل العميل شركته أولاً',
  },
};

const OBLIGATIONS: Record<GrantableRole, LocalizedText> = {
  operator: {
    en: 'This is the last operator. Appoint another first',
    ar: 'هذا آخر موظف. عيّن موظفاً آخر أولاً',
  },
  trader: {
    en: 'Suspend the shop first, and wait until its orders, refunds and debt are settled and its refund period ends',
    ar: 'أوقف المتجر أولاً، وانتظر تسوية طلباته واسترداداته وديونه وانتهاء مهلة الاسترداد',
  },
  courier: {
    en: 'Suspend the courier and settle their jobs, cash and delivery problems first',
    ar: 'أوقف المندوب وصفِّ مهامه وعهدته ومشكلات التوصيل المعلّقة أولاً',
  },
  advertiser: {
    en: 'Reject or take down the open ads first',
    ar: 'ارفض إعلاناته المفتوحة أو أوقفها أولاً',
  },
};

export const customerRefusals = {
  roleIneligible: defineRefusal(
    'role_ineligible',
    422,
    ({ role }: { role: GrantableRole }) => PREREQUISITES[role]
  ),
  roleInUse: defineRefusal(
    'role_in_use',
    409,
    ({ role }: { role: GrantableRole }) => OBLIGATIONS[role]
  ),
};

import type { ActivityKind, ActivityStatus, ActivityType } from '@qamariya/contracts/activity';

import { defineMessages } from '~/shared/i18n';

export const useActivityTitles = defineMessages<ActivityKind>({
  remittance_sent: { en: 'Remittance to {{name}}', ar: 'حوالة إلى {{name}}' },
  remittance_received: { en: 'Remittance from {{name}}', ar: 'حوالة من {{name}}' },
  transfer_sent: { en: 'Transfer to {{name}}', ar: 'تحويل إلى {{name}}' },
  transfer_received: { en: 'Transfer from {{name}}', ar: 'تحويل من {{name}}' },
  bill: { en: '{{name}} bill', ar: 'سداد {{name}}' },
  bundle: { en: '{{name}} bundle', ar: 'باقة {{name}}' },
  deposit: { en: 'Cash deposit', ar: 'إيداع نقدي' },
  deposit_reversal: { en: 'Deposit reversed', ar: 'عكس إيداع' },
  withdrawal: { en: 'Cash withdrawal', ar: 'سحب نقدي' },
  exchange_sold: { en: 'Exchange', ar: 'مصارفة' },
  exchange_bought: { en: 'Exchange', ar: 'مصارفة' },
  purchase: { en: 'Purchase from {{name}}', ar: 'شراء من {{name}}' },
  sale: { en: 'Sale, order {{name}}', ar: 'مبيعات الطلب {{name}}' },
  refund_received: { en: 'Refund from {{name}}', ar: 'استرداد من {{name}}' },
  refund_paid: { en: 'Refund, order {{name}}', ar: 'رد مبلغ الطلب {{name}}' },
  debt_payment: { en: 'Shop refunds repaid', ar: 'سداد استردادات المتجر' },
  courier_earning: { en: 'Delivery pay', ar: 'أجرة توصيل' },
  courier_hand_in: { en: 'Cash settled from wallet', ar: 'توريد عهدة من المحفظة' },
  ad: { en: 'Ad: {{name}}', ar: 'إعلان: {{name}}' },
});

export const useActivityTypeLabels = defineMessages<ActivityType>({
  remittance: { en: 'Remittances', ar: 'الحوالات' },
  transfer: { en: 'Transfers', ar: 'التحويلات' },
  bill: { en: 'Bills', ar: 'الفواتير' },
  bundle: { en: 'Bundles', ar: 'الباقات' },
  cash: { en: 'Cash', ar: 'إيداع وسحب' },
  exchange: { en: 'Exchange', ar: 'المصارفة' },
  market: { en: 'Store', ar: 'المتجر' },
  delivery: { en: 'Delivery', ar: 'التوصيل' },
  ad: { en: 'Ads', ar: 'الإعلانات' },
});

export const useActivityStatusLabels = defineMessages<ActivityStatus>({
  pending: { en: 'In progress', ar: 'قيد التنفيذ' },
  completed: { en: 'Completed', ar: 'مكتملة' },
  cancelled: { en: 'Cancelled', ar: 'ملغاة' },
  failed: { en: 'Failed', ar: 'لم تنجح' },
});

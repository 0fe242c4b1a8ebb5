import type { LocalizedText } from '../language';
import type { Currency } from '../money';

export const SETTING_GROUPS = [
  'remittances',
  'cash',
  'exchange',
  'market',
  'delivery',
  'ads',
] as const;

/** An integer that operators can change. A currency `unit` means minor units. */
export interface SettingDefinition {
  group: (typeof SETTING_GROUPS)[number];
  label: LocalizedText;
  unit: Currency | 'days' | 'hours' | 'minutes' | 'count' | 'basisPoints';
  defaultValue: number;
  /** The inclusive bounds of a value that an operator enters. */
  min: number;
  max: number;
}

export const SETTING_DEFINITIONS = {
  minimumFeeUsd: {
    group: 'remittances',
    label: { en: 'Minimum fee in dollars', ar: 'الحد الأدنى للرسوم بالدولار' },
    unit: 'USD',
    defaultValue: 25,
    min: 0,
    max: 2000,
  },
  minimumFeeSar: {
    group: 'remittances',
    label: { en: 'Minimum fee in Saudi riyals', ar: 'الحد الأدنى للرسوم بالريال السعودي' },
    unit: 'SAR',
    defaultValue: 100,
    min: 0,
    max: 7500,
  },
  remittanceReminderDays: {
    group: 'remittances',
    label: {
      en: 'Remind about an unclaimed remittance after',
      ar: 'مهلة التذكير باستلام الحوالة',
    },
    unit: 'days',
    defaultValue: 7,
    min: 1,
    max: 90,
  },
  remittanceExpiryDays: {
    group: 'remittances',
    label: { en: 'Refund an unclaimed remittance after', ar: 'مهلة استلام الحوالة قبل إرجاعها' },
    unit: 'days',
    defaultValue: 30,
    min: 2,
    max: 365,
  },
  depositApprovalThreshold: {
    group: 'cash',
    label: {
      en: 'A second operator approves deposits over',
      ar: 'يعتمد موظف ثانٍ الإيداع إذا تجاوز',
    },
    unit: 'YER',
    defaultValue: 1_000_000,
    min: 10_000,
    max: 1_000_000_000,
  },
  withdrawalExpiryHours: {
    group: 'cash',
    label: { en: 'A withdrawal voucher expires after', ar: 'تنتهي قسيمة السحب بعد' },
    unit: 'hours',
    defaultValue: 24,
    min: 1,
    max: 168,
  },
  rateMaxAgeHours: {
    group: 'exchange',
    label: {
      en: 'Exchange stops when rates are older than',
      ar: 'تتوقف المصارفة إذا مضى على الأسعار',
    },
    unit: 'hours',
    defaultValue: 24,
    min: 1,
    max: 168,
  },
  rateConfirmationBasisPoints: {
    group: 'exchange',
    label: { en: 'Confirm a rate change larger than', ar: 'طلب التأكيد إذا تجاوز تغيّر السعر' },
    unit: 'basisPoints',
    defaultValue: 500,
    min: 10,
    max: 5000,
  },
  maxOpenCashOrders: {
    group: 'market',
    label: { en: 'Open cash orders per buyer', ar: 'أقصى عدد للطلبات النقدية المفتوحة للمشتري' },
    unit: 'count',
    defaultValue: 10,
    min: 1,
    max: 100,
  },
  refundWindowDays: {
    group: 'market',
    label: { en: 'A refund can be requested within', ar: 'مهلة طلب الاسترداد' },
    unit: 'days',
    defaultValue: 3,
    min: 1,
    max: 30,
  },
  refundResponseHours: {
    group: 'market',
    label: {
      en: 'Pass an unanswered refund request to staff after',
      ar: 'إحالة طلب الاسترداد إلى الموظفين إذا لم يردّ التاجر خلال',
    },
    unit: 'hours',
    defaultValue: 48,
    min: 1,
    max: 720,
  },
  orderAcceptanceHours: {
    group: 'market',
    label: { en: 'Cancel an unaccepted order after', ar: 'مهلة قبول الطلب قبل إلغائه' },
    unit: 'hours',
    defaultValue: 48,
    min: 1,
    max: 168,
  },
  orderPickupDays: {
    group: 'market',
    label: {
      en: 'Cancel an accepted order not picked up after',
      ar: 'مهلة استلام المندوب للطلب المقبول قبل إلغائه',
    },
    unit: 'days',
    defaultValue: 7,
    min: 1,
    max: 30,
  },
  courierCashLimit: {
    group: 'delivery',
    label: { en: 'Cash limit of a new courier', ar: 'سقف العهدة للمندوب الجديد' },
    unit: 'YER',
    defaultValue: 1_000_000,
    min: 10_000,
    max: 100_000_000,
  },
  jobPickupMinutes: {
    group: 'delivery',
    label: { en: 'Reassign a job not picked up after', ar: 'نقل المهمة إلى مندوب آخر بعد' },
    unit: 'minutes',
    defaultValue: 120,
    min: 15,
    max: 1440,
  },
  adPricePerThousand: {
    group: 'ads',
    label: { en: 'Price of a thousand views', ar: 'سعر الألف مشاهدة' },
    unit: 'YER',
    defaultValue: 2000,
    min: 100,
    max: 1_000_000,
  },
} satisfies Record<string, SettingDefinition>;

export type SettingKey = keyof typeof SETTING_DEFINITIONS;
export const SETTING_KEYS = Object.keys(SETTING_DEFINITIONS) as SettingKey[];
export type Settings = Record<SettingKey, number>;

export const DEFAULT_SETTINGS = Object.fromEntries(
  Object.entries(SETTING_DEFINITIONS).map(([key, { defaultValue }]) => [key, defaultValue])
) as Settings;

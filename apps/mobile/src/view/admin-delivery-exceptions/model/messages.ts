import type { Resolution } from '@qamariya/contracts/delivery';
import type { LocalizedText } from '@qamariya/contracts/language';

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  search: { en: 'Order number or courier', ar: 'رقم الطلب أو اسم المندوب' },
  short_cash: {
    en: 'The courier collected less than the total. The trader is not paid until this is settled.',
    ar: 'حصّل المندوب أقل من الإجمالي، ولن يستلم التاجر مستحقه قبل التسوية.',
  },
  proof_photo: {
    en: 'The courier sent a photo instead of the hand-over code. The money is still held.',
    ar: 'أرسل المندوب صورة بدلاً من رمز التسليم، وما زال المبلغ محجوزاً.',
  },
  conflict: {
    en: 'This report arrived after the job had moved or was cancelled.',
    ar: 'وصل بلاغ المندوب بعد نقل المهمة أو إلغائها.',
  },
  disputed: { en: 'The buyer says that it did not arrive', ar: 'المشتري يقول إنه لم يستلم الطلب' },
  orderStatus: { en: 'Order status', ar: 'حالة الطلب' },
  missing: { en: 'Missing', ar: 'الناقص' },
  reportedAction: { en: 'The courier reported', ar: 'بلاغ المندوب' },
  reportedCash: { en: 'Cash booked to the courier', ar: 'المسجّل في عهدة المندوب' },
  decision: { en: 'Decision', ar: 'القرار' },
});

/** What each resolution that an operator can choose does. */
export const RESOLUTION_EFFECTS: Partial<Record<Resolution, LocalizedText>> = {
  charge_courier: {
    en: 'The trader is paid, and the missing cash joins the courier’s debt.',
    ar: 'يستلم التاجر مستحقه، ويُضاف الناقص إلى عهدة المندوب.',
  },
  charge_company: {
    en: 'The trader is paid, and the missing cash is booked as a loss.',
    ar: 'يستلم التاجر مستحقه، ويُقيَّد الناقص خسارة على الشركة.',
  },
  confirm_delivery: {
    en: 'The order is delivered and the trader is paid.',
    ar: 'يُعدّ الطلب مسلّماً ويستلم التاجر مستحقه.',
  },
  reject_proof: {
    en: 'The courier must deliver the order again.',
    ar: 'تعود المهمة إلى المندوب ليسلّم الطلب.',
  },
  apply_report: {
    en: 'The job goes back to this courier, with the reported steps.',
    ar: 'تعود المهمة إلى هذا المندوب وتُسجَّل الخطوات التي أبلغ عنها.',
  },
  pay_trader: {
    en: 'The buyer keeps the goods. The trader gets the cash less commission, delivery and any debt, and the courier is paid.',
    ar: 'تبقى البضاعة مع المشتري، ويستلم التاجر المبلغ بعد خصم العمولة والتوصيل وأي دين عليه، ويستلم المندوب أجرته.',
  },
  cover_shortfall: {
    en: 'The cash pays what the order still lacks. Any excess goes to the buyer’s wallet.',
    ar: 'يُسدَّد من المبلغ ما ينقص الطلب، ويُضاف ما زاد إلى محفظة المشتري.',
  },
  refund_buyer: {
    en: 'The cash goes to the buyer’s wallet.',
    ar: 'يُضاف المبلغ إلى محفظة المشتري.',
  },
  dismiss_report: {
    en: 'The order stays as it is. Any reported cash leaves the courier’s debt.',
    ar: 'يبقى الطلب كما هو، ويُسقط أي مبلغ مُبلَّغ عنه من عهدة المندوب.',
  },
};

import { type LocalizedText, localizeText } from '@qamariya/contracts/language';
import { formatMoney, type Money } from '@qamariya/contracts/money';

type Describe = (money: Money) => LocalizedText;

/** Declares a text that names an amount. `render` receives the amount in both languages. */
function defineText(render: (amount: LocalizedText) => LocalizedText): Describe {
  return ({ amount, currency }) =>
    render(localizeText((language) => formatMoney(amount, currency, language)));
}

export const describeCreditedDeposit = defineText(({ en, ar }) => ({
  en: `${en} was deposited into your wallet`,
  ar: `أُودع ${ar} في محفظتك`,
}));

export const describePendingDeposit = defineText(({ en, ar }) => ({
  en: `We received your deposit of ${en}. It reaches your wallet once approved`,
  ar: `استلمنا إيداعك بمبلغ ${ar}، وسيُضاف إلى محفظتك فور اعتماده`,
}));

export const describeRejectedDeposit = defineText(({ en, ar }) => ({
  en: `Your deposit of ${en} was not approved`,
  ar: `لم يُعتمد إيداعك بمبلغ ${ar}`,
}));

export const describeReversal = defineText(({ en, ar }) => ({
  en: `A mistaken deposit of ${en} was taken back from your wallet`,
  ar: `خُصم من محفظتك ${ar} أُودع فيها بالخطأ`,
}));

export const describePaidWithdrawal = defineText(({ en, ar }) => ({
  en: `You withdrew ${en} in cash`,
  ar: `سحبت ${ar} نقداً`,
}));

export const describeExpiredWithdrawal = defineText(({ en, ar }) => ({
  en: `Your withdrawal voucher expired, and ${en} is back in your wallet`,
  ar: `انتهت صلاحية قسيمة السحب، وعاد ${ar} إلى محفظتك`,
}));

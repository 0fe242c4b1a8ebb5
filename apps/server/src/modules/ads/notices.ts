import type { AdAction } from '@qamariya/contracts/ads';
import { isolateText, type LocalizedText, localizeText } from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';

import { sendNotice } from '#modules/notices';
import type { Transaction } from '#platform';

import type { AdRow } from './ad-rows';

function describeAction({ title, reason }: AdRow, action: AdAction): LocalizedText {
  const en = `Your ad “${isolateText(title, 'en')}”`;
  const ar = `إعلانك «${isolateText(title, 'ar')}»`;
  const cause = localizeText((language) => isolateText(reason ?? '', language));
  const texts: Record<AdAction, LocalizedText> = {
    approve: { en: `${en} is approved`, ar: `تمت الموافقة على ${ar}` },
    reject: { en: `${en} was rejected: ${cause.en}`, ar: `رُفض ${ar}: ${cause.ar}` },
    remove: { en: `${en} was taken down: ${cause.en}`, ar: `أوقفت الإدارة ${ar}: ${cause.ar}` },
    stop: { en: `${en} is stopped`, ar: `تم إيقاف ${ar}` },
    expire: { en: `${en} has passed its last day`, ar: `انتهت مدة ${ar}` },
    exhaust: { en: `${en} has used its budget`, ar: `نفدت ميزانية ${ar}` },
  };
  return texts[action];
}

export function notifyAdvertiser(
  tx: Transaction,
  ad: AdRow,
  action: AdAction,
  refundAmount = 0
): void {
  const text = describeAction(ad, action);
  if (refundAmount > 0) {
    text.en += `. ${formatMoney(refundAmount, 'YER', 'en')} is back in your wallet`;
    text.ar += `. أعدنا ${formatMoney(refundAmount, 'YER', 'ar')} إلى محفظتك`;
  }
  sendNotice(tx, { userId: ad.advertiserId, kind: 'ad', text, path: `/ads/${ad.id}` });
}

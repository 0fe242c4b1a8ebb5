import { stripDirectionMarks } from '@qamariya/contracts/text';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import { getLanguage } from '~/shared/i18n';
import { showToast } from '~/shared/ui';

const COPIED = { en: 'Copied', ar: 'تم النسخ' };

export async function copyText(text: string): Promise<void> {
  await setStringAsync(stripDirectionMarks(text));
  showToast(COPIED[getLanguage()]);
}

export async function callPhone(phone: string): Promise<void> {
  // `openURL` rejects on a device without a dialler, such as a tablet.
  await openURL(`tel:${phone}`).catch(() => copyText(phone));
}

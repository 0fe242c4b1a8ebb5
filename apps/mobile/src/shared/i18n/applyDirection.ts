import type { Language } from '@qamariya/contracts/language';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { durableStorage } from '~/shared/storage';

const STORAGE_KEY = 'direction-reload-language';

/** A new layout direction needs a reload. It reloads once per change, so it can never loop. */
export async function applyDirection(language: Language): Promise<void> {
  const isRtl = language === 'ar';
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);

  const hasReloaded = (await durableStorage.getItem(STORAGE_KEY)) === language;
  await durableStorage.setItem(STORAGE_KEY, language);
  if (I18nManager.isRTL !== isRtl && !hasReloaded) await reloadAppAsync();
}

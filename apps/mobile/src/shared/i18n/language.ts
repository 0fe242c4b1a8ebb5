import { type Language, languageSchema } from '@qamariya/contracts/language';
import { useSyncExternalStore } from 'react';

import { durableStorage } from '~/shared/storage';

import { applyDirection } from './applyDirection';
import { i18n } from './instance';

const STORAGE_KEY = 'language';

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'ar';
}

export async function setLanguage(language: Language): Promise<void> {
  await durableStorage.setItem(STORAGE_KEY, language);
  await i18n.changeLanguage(language);
  await applyDirection(language);
}

export async function restoreLanguage(): Promise<void> {
  const storedLanguage = languageSchema.safeParse(await durableStorage.getItem(STORAGE_KEY));
  await setLanguage(storedLanguage.data ?? getLanguage());
}

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}

export function useIsRtl(): boolean {
  return useLanguage() === 'ar';
}

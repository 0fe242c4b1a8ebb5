import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { restoreLanguage } from '~/shared/i18n';
import { useSessionStore } from '~/shared/session';
import { useHasHydrated } from '~/shared/storage';
import { FONT_FILES } from '~/shared/theme';

/** Loads the fonts, the language and the session. None of them needs the API. */
export function useIsAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isLanguageRestored, setIsLanguageRestored] = useState(false);
  const isSessionRestored = useHasHydrated(useSessionStore);
  useEffect(() => void restoreLanguage().finally(() => setIsLanguageRestored(true)), []);

  // A browser downloads the fonts, and shows a system font until they arrive.
  const canShowText = areFontsLoaded || fontError !== null || Platform.OS === 'web';
  return canShowText && isLanguageRestored && isSessionRestored;
}

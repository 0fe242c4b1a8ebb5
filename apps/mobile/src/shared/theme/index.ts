import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { FontDisplay } from 'expo-font';
import { Platform } from 'react-native';

import colors from './colors.json';

export { colors };

/** A browser shows this font while the files download. Its own default is a serif font. */
const FONT_FALLBACK = Platform.OS === 'web' ? ', sans-serif' : '';

export const FONT_FAMILIES = {
  regular: `PlexRegular${FONT_FALLBACK}`,
  semibold: `PlexSemiBold${FONT_FALLBACK}`,
  bold: `PlexBold${FONT_FALLBACK}`,
};
export type FontWeight = keyof typeof FONT_FAMILIES;

export const FONT_FILES = {
  PlexRegular: { uri: IBMPlexSansArabic_400Regular, display: FontDisplay.SWAP },
  PlexSemiBold: { uri: IBMPlexSansArabic_600SemiBold, display: FontDisplay.SWAP },
  PlexBold: { uri: IBMPlexSansArabic_700Bold, display: FontDisplay.SWAP },
};

/** brand: money in, done. sky: telecom, in progress. amber: store, cash, waiting. ruby: refused. */
export type Tone = 'brand' | 'sky' | 'amber' | 'ruby' | 'ink';
export type ForegroundTone = Tone | 'muted' | 'white' | 'mint';

export const FOREGROUND_COLORS: Record<ForegroundTone, string> = {
  brand: colors.brand[600],
  sky: colors.sky[600],
  amber: colors.amber[800],
  ruby: colors.ruby[600],
  ink: colors.ink[900],
  muted: colors.ink[600],
  white: colors.white,
  mint: colors.brand[100],
};

export const BACKGROUND_CLASSES: Record<Tone, string> = {
  brand: 'bg-brand-50',
  sky: 'bg-sky-50',
  amber: 'bg-amber-50',
  ruby: 'bg-ruby-50',
  ink: 'bg-ink-50',
};

export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.white },
};

import type { Language } from '@qamariya/contracts/language';

export function applyDirection(language: Language): Promise<void> {
  document.documentElement.lang = language;
  document.documentElement.dir = language === 'ar' ? 'rtl' : 'ltr';
  return Promise.resolve();
}

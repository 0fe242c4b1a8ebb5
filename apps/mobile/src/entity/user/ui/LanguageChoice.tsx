import type { ReactNode } from 'react';

import { useLanguage } from '~/shared/i18n';
import { ChipGroup } from '~/shared/ui';

import { changeLanguage } from '../api/profile';
import { useMessages } from '../model/messages';

const OPTIONS = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageChoice(): ReactNode {
  const t = useMessages();
  return (
    <ChipGroup
      label={t('language')}
      options={OPTIONS}
      value={useLanguage()}
      onChange={(language) => void changeLanguage(language)}
    />
  );
}

import { rateRefusals } from '@qamariya/contracts/rates';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { useLanguage } from '~/shared/i18n';
import { Banner } from '~/shared/ui';

export function StaleRatesBanner(): ReactNode {
  const language = useLanguage();
  return <Banner tone="amber" icon={Clock} message={rateRefusals.ratesStale().text[language]} />;
}

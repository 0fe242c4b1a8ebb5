import type { Ad } from '@qamariya/contracts/ads';
import { formatAmount } from '@qamariya/contracts/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AdStatusBadge } from '~/entity/ad';
import { useFormatters } from '~/shared/i18n';
import { Photo } from '~/shared/photo';
import { ListRow } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function AdRow({ ad }: { ad: Ad }): ReactNode {
  const t = useMessages();
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      leading={<Photo id={ad.imageRef} className="h-14 w-14 rounded-xl" />}
      title={ad.title}
      subtitle={t('spentOfBudget', {
        spent: formatAmount(ad.spent, 'YER'),
        budget: formatMoney(ad.budget),
      })}
      trailing={<AdStatusBadge ad={ad} />}
      onPress={() => router.push(`/ads/${ad.id}`)}
    />
  );
}

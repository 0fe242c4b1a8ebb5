import type { Shop } from '@qamariya/contracts/catalog';
import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useMyShop } from '~/entity/shop';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { Photo } from '~/shared/photo';
import { FormLoader } from '~/shared/query';
import { ListRow } from '~/shared/ui';
import { PendingApplicationScreen } from '~/widget/pending-application';

import { useMessages } from '../model/messages';
import { ApplicationSteps } from './ApplicationSteps';

function PendingApplication({ shop }: { shop: Shop }): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { formatList } = useFormatters();

  return (
    <PendingApplicationScreen title={t('applyTitle')} finalStepLabel={t('startSelling')}>
      <ListRow
        leading={<Photo id={shop.logoRef} className="h-14 w-14 rounded-2xl" />}
        title={shop.name}
        subtitle={formatList([shop.district, GOVERNORATE_NAMES[shop.governorate][language]])}
      />
    </PendingApplicationScreen>
  );
}

function renderApplication({ shop }: { shop: Shop | null }): ReactNode {
  if (shop === null || shop.actions.includes('reapply'))
    return <ApplicationSteps rejectedShop={shop} />;
  return shop.status === 'pending' ? <PendingApplication shop={shop} /> : <Redirect href="/shop" />;
}

export function ShopApplicationPage(): ReactNode {
  const t = useMessages();
  return (
    <FormLoader title={t('applyTitle')} query={useMyShop()}>
      {renderApplication}
    </FormLoader>
  );
}

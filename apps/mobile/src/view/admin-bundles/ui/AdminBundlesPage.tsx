import { bundleEndpoints, providerEndpoints } from '@qamariya/contracts/billing';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';

import { useProviderMessages } from '~/entity/provider';
import { useEndpointQuery } from '~/shared/api';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { RecordEditor } from '~/widget/record-editor';

import { useMessages } from '../model/messages';
import { BundleForm } from './BundleForm';

export function AdminBundlesPage(): ReactNode {
  const t = useMessages();
  const labels = useProviderMessages();
  const language = useLanguage();
  const { formatList, formatMoney } = useFormatters();
  const bundles = useEndpointQuery(bundleEndpoints.listManaged, {});
  const providers = useEndpointQuery(providerEndpoints.listManaged, {}).data?.items ?? [];

  return (
    <RecordEditor
      title={t('bundlesTitle')}
      addLabel={t('addBundle')}
      query={bundles}
      getRow={(bundle) => ({
        id: bundle.id,
        icon: Wifi,
        title: bundle.name[language],
        subtitle: formatList([
          providers.find(({ id }) => id === bundle.operator)?.name[language],
          formatMoney(bundle.price),
          labels('validity', { count: bundle.validityDays }),
        ]),
        isInactive: !bundle.active,
      })}
      renderForm={(bundle) => <BundleForm bundle={bundle} providers={providers} />}
    />
  );
}

import { providerEndpoints } from '@qamariya/contracts/billing';
import type { ReactNode } from 'react';

import { PROVIDER_ICONS, useProviderMessages } from '~/entity/provider';
import { useEndpointQuery } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import { Banner } from '~/shared/ui';
import { RecordEditor } from '~/widget/record-editor';

import { useMessages } from '../model/messages';
import { ProviderForm } from './ProviderForm';

export function AdminProvidersPage(): ReactNode {
  const t = useMessages();
  const labels = useProviderMessages();
  const language = useLanguage();
  const providers = useEndpointQuery(providerEndpoints.listManaged, {});

  return (
    <RecordEditor
      title={t('providersTitle')}
      addLabel={t('addProvider')}
      query={providers}
      header={
        providers.data?.hasBiller === false && <Banner tone="amber" message={t('noBiller')} />
      }
      getRow={({ id, kind, name, active }) => ({
        id,
        icon: PROVIDER_ICONS[kind],
        title: name[language],
        subtitle: labels(kind),
        isInactive: !active,
      })}
      renderForm={(provider) => <ProviderForm provider={provider} />}
    />
  );
}

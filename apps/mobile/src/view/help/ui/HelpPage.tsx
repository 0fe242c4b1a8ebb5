import { remittanceEndpoints } from '@qamariya/contracts/remittances';
import { settingsEndpoints } from '@qamariya/contracts/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { OfflineBanner, QueryView } from '~/shared/query';
import { Banner, ReleaseNumber, Screen } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { ContactList } from './ContactList';
import { FeeTable } from './FeeTable';
import { LimitTable } from './LimitTable';

export function HelpPage(): ReactNode {
  const t = useMessages();
  const companyQuery = useEndpointQuery(settingsEndpoints.getCompany, {}, { persist: true });
  const tariffQuery = useEndpointQuery(remittanceEndpoints.getTariff, {}, { persist: true });

  return (
    <Screen title={t('title')}>
      <QueryView query={companyQuery}>
        {({ contacts, settings }) => (
          <>
            <OfflineBanner updatedAt={companyQuery.dataUpdatedAt} />
            {contacts && <ContactList contacts={contacts} />}
            <Banner tone="amber" icon={ShieldCheck} message={t('pinWarning')} />
            <QueryView query={tariffQuery}>
              {(tariff) => <FeeTable tariff={tariff} settings={settings} />}
            </QueryView>
            <LimitTable settings={settings} />
          </>
        )}
      </QueryView>
      <ReleaseNumber />
    </Screen>
  );
}

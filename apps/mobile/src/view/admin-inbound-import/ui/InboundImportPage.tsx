import { inboundSheetImport } from '@qamariya/contracts/partner-network';
import { type Partner, partnerEndpoints } from '@qamariya/contracts/partners';
import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { QueryView } from '~/shared/query';
import { EmptyState, ListRow, Screen, Section, Text } from '~/shared/ui';
import { INBOUND_PATH } from '~/widget/partner-remittance';
import { SheetImportScreen } from '~/widget/sheet-import';

import { useMessages } from '../model/messages';

function PartnerChoice({
  partners,
  onSelect,
}: {
  partners: Partner[];
  onSelect: (partner: Partner) => void;
}): ReactNode {
  const t = useMessages();
  if (partners.length === 0) {
    return (
      <EmptyState
        title={t('noPartners')}
        action={{ label: t('addPartner'), onPress: () => router.push('/admin/settings/partners') }}
      />
    );
  }
  return (
    <Section title={t('choosePartner')}>
      {partners.map((partner) => (
        <ListRow
          key={partner.id}
          icon={Globe}
          tone="brand"
          title={partner.name}
          onPress={() => onSelect(partner)}
        />
      ))}
    </Section>
  );
}

export function InboundImportPage(): ReactNode {
  const t = useMessages();
  const partners = useEndpointQuery(partnerEndpoints.list, {});
  const [partner, setPartner] = useState<Partner>();

  if (!partner) {
    return (
      <Screen title={t('importSheet')}>
        <QueryView query={partners}>
          {({ items }) => <PartnerChoice partners={items} onSelect={setPartner} />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <SheetImportScreen
      title={t('sheetOf', { name: partner.name })}
      contract={inboundSheetImport}
      params={{ id: partner.id }}
      onBack={() => setPartner(undefined)}
      onDone={() => router.dismissTo(INBOUND_PATH)}>
      <Text variant="small" tone="muted">
        {t('importHint')}
      </Text>
    </SheetImportScreen>
  );
}

import { customerEndpoints } from '@qamariya/contracts/customers';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AuditList } from '~/entity/audit';
import { DeviceRow } from '~/entity/user';
import { useEndpointList, useEndpointQuery } from '~/shared/api';
import { PagedList, QueryView } from '~/shared/query';
import { AdminScreen, ChipGroup, EmptyState } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { CustomerAccount } from './CustomerAccount';
import { CustomerActivity } from './CustomerActivity';

const SECTIONS = ['account', 'activity', 'devices', 'audit'] as const;

function CustomerDevices({ id }: { id: string }): ReactNode {
  const t = useMessages();
  const devices = useEndpointList(customerEndpoints.listDevices, { params: { id } });
  return (
    <PagedList
      query={devices}
      getKey={(device) => device.id}
      renderItem={(device) => <DeviceRow device={device} />}
      empty={<EmptyState title={t('noDevices')} />}
    />
  );
}

export function CustomerScreen({ id, onBack }: { id: string; onBack: () => void }): ReactNode {
  const t = useMessages();
  const insets = useSafeAreaInsets();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('account');
  const customerQuery = useEndpointQuery(customerEndpoints.get, { params: { id } });
  const customer = customerQuery.data;
  const fallbackName = t(customer?.closedAt ? 'closedAccount' : 'unnamed');

  return (
    <AdminScreen
      title={customer ? customer.fullName || fallbackName : ''}
      scroll={false}
      onBack={onBack}>
      <View className="px-5 pb-2">
        <ChipGroup
          label={t('section')}
          layout="scroll"
          options={SECTIONS.map((value) => ({ value, label: t(value) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'account' && (
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-4 px-5" style={{ paddingBottom: insets.bottom + 20 }}>
            <QueryView query={customerQuery} />
            {customer && <CustomerAccount customer={customer} />}
          </View>
        </ScrollView>
      )}
      {section === 'activity' && <CustomerActivity id={id} />}
      {section === 'devices' && <CustomerDevices id={id} />}
      {section === 'audit' && <AuditList query={{ userId: id }} />}
    </AdminScreen>
  );
}

import {
  customerEndpoints,
  type CustomerSummary,
  GRANTABLE_ROLES,
  type GrantableRole,
  ROLE_NAMES,
} from '@qamariya/contracts/customers';
import { formatPhone } from '@qamariya/contracts/text';
import { router, useLocalSearchParams } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { KycBadge } from '~/entity/user';
import { useEndpointList } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import { useDebouncedValue } from '~/shared/lib';
import { PagedList } from '~/shared/query';
import {
  AdminScreen,
  Badge,
  ChipGroup,
  EmptyState,
  ListRow,
  SearchField,
  SplitView,
  useCommonMessages,
} from '~/shared/ui';

import { useMessages } from '../model/messages';
import { CustomerScreen } from './CustomerScreen';

function CustomerBadge({ customer }: { customer: CustomerSummary }): ReactNode {
  const t = useMessages();
  if (customer.remittanceParty) return <Badge label={t(customer.remittanceParty)} tone="sky" />;
  return customer.kycStatus !== 'verified' && <KycBadge status={customer.kycStatus} />;
}

function selectCustomer(id?: string): void {
  router.setParams({ customer: id });
}

export function AdminCustomersPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const selectedId = useLocalSearchParams<{ customer?: string }>().customer;
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState<GrantableRole>();
  const customers = useEndpointList(customerEndpoints.list, {
    query: { q: useDebouncedValue(searchText), role },
  });

  return (
    <SplitView
      hasItems={Boolean(customers.data?.length)}
      placeholder={t('noSelection')}
      detail={
        selectedId ? (
          <CustomerScreen key={selectedId} id={selectedId} onBack={() => selectCustomer()} />
        ) : null
      }>
      <AdminScreen title={t('title')} scroll={false}>
        <View className="gap-1 px-5 pb-1">
          <SearchField label={t('search')} value={searchText} onChange={setSearchText} />
          <ChipGroup
            label={t('roles')}
            options={[
              { value: undefined, label: common('all') },
              ...GRANTABLE_ROLES.map((value) => ({ value, label: ROLE_NAMES[value][language] })),
            ]}
            value={role}
            onChange={setRole}
          />
        </View>
        <PagedList
          query={customers}
          getKey={(customer) => customer.id}
          renderItem={(customer) => (
            <ListRow
              icon={UserRound}
              title={customer.fullName || t('unnamed')}
              subtitle={formatPhone(customer.phone)}
              trailing={<CustomerBadge customer={customer} />}
              selected={customer.id === selectedId}
              onPress={() => selectCustomer(customer.id)}
            />
          )}
          empty={<EmptyState title={common('noMatches')} />}
        />
      </AdminScreen>
    </SplitView>
  );
}

import type { Address } from '@qamariya/contracts/orders';
import { formatPhone } from '@qamariya/contracts/text';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { ListRow } from '~/shared/ui';

import { useAddressFormatter } from '../model/useAddressFormatter';

interface AddressRowProps {
  address: Address;
  selected?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function AddressRow({ address, ...row }: AddressRowProps): ReactNode {
  const formatAddress = useAddressFormatter();
  return (
    <ListRow
      {...row}
      icon={MapPin}
      tone="sky"
      title={formatAddress({ ...address, landmark: '' })}
      subtitle={`${address.landmark}\n${formatPhone(address.phone)}`}
    />
  );
}

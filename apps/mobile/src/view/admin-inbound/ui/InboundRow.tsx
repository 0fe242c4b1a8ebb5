import type { PartnerRemittance } from '@qamariya/contracts/partner-network';
import { REMITTANCE_STATUS_NAMES } from '@qamariya/contracts/remittances';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { REMITTANCE_STATUS_TONES } from '~/entity/remittance';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { Amount, ListRow, Text } from '~/shared/ui';

interface InboundRowProps {
  remittance: PartnerRemittance;
  selected: boolean;
  onPress: () => void;
}

export function InboundRow({ remittance, ...row }: InboundRowProps): ReactNode {
  const language = useLanguage();
  const { formatRecent } = useFormatters();
  const { receiverName, partnerName, createdAt, amount, currency, status } = remittance;

  return (
    <ListRow
      {...row}
      title={receiverName}
      subtitle={`${partnerName[language]} · ${formatRecent(createdAt)}`}
      trailing={
        <View className="items-end">
          <Amount amount={amount} currency={currency} />
          <Text variant="caption" weight="semibold" tone={REMITTANCE_STATUS_TONES[status]}>
            {REMITTANCE_STATUS_NAMES[status][language]}
          </Text>
        </View>
      }
    />
  );
}

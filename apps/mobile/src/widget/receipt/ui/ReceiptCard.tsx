import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Receipt } from '~/entity/payment';
import {
  Amount,
  Badge,
  DetailRow,
  Divider,
  Icon,
  Mark,
  Text,
  useCommonMessages,
} from '~/shared/ui';

const OUTCOME_STYLES = {
  success: { icon: Check, className: 'border-brand-100 bg-brand-600' },
  pending: { icon: Clock, className: 'border-white bg-sky-600' },
  failure: { icon: X, className: 'border-white bg-ruby-600' },
};

export function ReceiptCard({
  receipt,
  highlight,
}: {
  receipt: Receipt;
  highlight?: ReactNode;
}): ReactNode {
  const common = useCommonMessages();
  const { icon, className } = OUTCOME_STYLES[receipt.outcome];

  return (
    <>
      <View
        className={clsx(
          'h-[76px] w-[76px] items-center justify-center self-center rounded-full border-8',
          className
        )}>
        <Icon icon={icon} size={30} tone="white" />
      </View>
      <Text role="heading" variant="heading" align="center" className="mt-2">
        {receipt.title}
      </Text>
      <Amount
        amount={receipt.amount}
        currency={receipt.currency}
        variant="display"
        align="center"
        adjustsFontSizeToFit
      />
      <View className="mt-2 gap-2.5 rounded-3xl bg-white p-5">
        {highlight}
        {highlight ? <Divider /> : null}
        {receipt.rows.map(({ label, value, tone }) =>
          value ? (
            <DetailRow key={label} label={label}>
              {tone ? <Badge label={value} tone={tone} /> : value}
            </DetailRow>
          ) : null
        )}
      </View>
      <View className="mt-3 flex-row items-center justify-center gap-2">
        <Mark width={28} />
        <Text variant="small" weight="semibold" tone="brand">
          {common('appName')}
        </Text>
      </View>
    </>
  );
}

import { type Customer, customerEndpoints } from '@qamariya/contracts/customers';
import { CURRENCY_NAMES } from '@qamariya/contracts/money';
import { formatPhone } from '@qamariya/contracts/text';
import Lock from 'lucide-react-native/icons/lock';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { type ReactNode, useState } from 'react';

import { KycBadge } from '~/entity/user';
import { useEndpointMutation } from '~/shared/api';
import { ReasonSheet } from '~/shared/form';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { Amount, Banner, Button, Card, DetailRow, Section, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { CustomerRoles } from './CustomerRoles';

function FreezeButton({ id, isFrozen }: { id: string; isFrozen: boolean }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  // Fixed when the sheet opens, so that a retry after a lost reply cannot send the opposite change.
  const [change, setChange] = useState<{ frozen: boolean }>();
  const update = useEndpointMutation(customerEndpoints.setFrozen, {
    onSuccess: () => setChange(undefined),
  });

  return (
    <>
      <Button
        label={t(isFrozen ? 'unfreeze' : 'freeze')}
        variant={isFrozen ? 'secondary' : 'danger'}
        compact
        onPress={() => setChange({ frozen: !isFrozen })}
      />
      {change && (
        <ReasonSheet
          title={t(change.frozen ? 'freeze' : 'unfreeze')}
          hint={t('reasonHint')}
          confirmLabel={common('confirm')}
          variant={change.frozen ? 'danger' : 'primary'}
          action={update}
          onSubmit={(reason) => update.mutate({ params: { id }, body: { ...change, reason } })}
          onClose={() => setChange(undefined)}
        />
      )}
    </>
  );
}

export function CustomerAccount({ customer }: { customer: Customer }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const { formatDate, formatTime } = useFormatters();
  const isFrozen = customer.wallets.some((wallet) => wallet.frozen);

  if (customer.closedAt) {
    return (
      <Card>
        <DetailRow label={t('closed')}>{formatDate(customer.closedAt)}</DetailRow>
      </Card>
    );
  }
  return (
    <>
      {isFrozen && (
        <Banner
          tone="ruby"
          icon={Snowflake}
          title={t('frozen')}
          message={customer.freezeReason ?? ''}
        />
      )}
      {customer.pinLockedUntil ? (
        <Banner
          tone="amber"
          icon={Lock}
          message={t('pinLocked', { time: formatTime(customer.pinLockedUntil) })}
        />
      ) : null}
      <Card>
        <DetailRow label={common('phone')}>{formatPhone(customer.phone)}</DetailRow>
        <DetailRow label={t('identity')}>
          <KycBadge status={customer.kycStatus} />
        </DetailRow>
        <DetailRow label={t('joined')}>{formatDate(customer.createdAt)}</DetailRow>
      </Card>
      <Section title={t('wallets')}>
        <Card>
          {customer.wallets.map(({ currency, balance }) => (
            <DetailRow key={currency} label={CURRENCY_NAMES[currency][language]}>
              <Amount amount={balance} currency={currency} />
            </DetailRow>
          ))}
          <FreezeButton id={customer.id} isFrozen={isFrozen} />
        </Card>
      </Section>
      <CustomerRoles customer={customer} />
    </>
  );
}

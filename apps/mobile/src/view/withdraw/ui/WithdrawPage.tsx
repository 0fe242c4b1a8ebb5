import { cashEndpoints } from '@qamariya/contracts/cash-desk';
import { currencySchema, formatAmount, parseAmount } from '@qamariya/contracts/money';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { cacheReceipt } from '~/entity/cash-operation';
import { usePayment } from '~/entity/payment';
import { AmountEntry, useBalance } from '~/entity/wallet';
import { useFormatters } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import {
  Amount,
  Button,
  Card,
  DetailRow,
  Divider,
  Screen,
  Text,
  useCommonMessages,
} from '~/shared/ui';

import { useMessages } from '../model/messages';

export function WithdrawPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { formatMoney } = useFormatters();
  const [amountText, setAmountText] = useState('');
  const params = useLocalSearchParams<{ currency?: string }>();
  const [currency, setCurrency] = useState(currencySchema.catch('YER').parse(params.currency));
  const balance = useBalance(currency) ?? 0;
  const amount = parseAmount(amountText, currency).value;
  const payment = usePayment(cashEndpoints.createWithdrawal, { onSuccess: cacheReceipt });

  function submitWithdrawal(): void {
    if (amount === undefined) return;
    payment.mutate({
      body: { amount, currency, expectedTotal: amount },
      description: t('pinDescription', { total: formatMoney(amount, currency) }),
      confirmLabel: t('createVoucher'),
      receiptPath: '/cash/:id',
    });
  }

  return (
    <Screen
      title={t('withdraw')}
      hasUnsavedInput={amountText !== ''}
      footer={
        <SubmitFooter
          label={common('continue')}
          action={payment}
          disabled={amount === undefined}
          onPress={submitWithdrawal}
        />
      }>
      <Text role="heading" variant="title">
        {t('amountQuestion')}
      </Text>
      <AmountEntry
        onEdit={payment.reset}
        value={amountText}
        onChange={setAmountText}
        currency={currency}
        onCurrencyChange={setCurrency}
      />
      <Button
        label={t('withdrawAll')}
        variant="text"
        compact
        disabled={balance === 0}
        className="-mt-5 self-center"
        onPress={() => setAmountText(formatAmount(balance, currency))}
      />
      <Card tone="ink">
        <DetailRow label={common('fee')}>{common('free')}</DetailRow>
        <Divider />
        <DetailRow label={common('total')} emphasized>
          <Amount amount={amount ?? 0} currency={currency} />
        </DetailRow>
      </Card>
      <Text variant="small" tone="muted">
        {t('holdNotice')}
      </Text>
    </Screen>
  );
}

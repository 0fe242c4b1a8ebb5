import { isolateText } from '@qamariya/contracts/language';
import { type Currency, parseAmount } from '@qamariya/contracts/money';
import { formatPhone } from '@qamariya/contracts/text';
import { MAX_NOTE_LENGTH, type Recipient, transferEndpoints } from '@qamariya/contracts/transfers';
import type { ReactNode } from 'react';

import { usePayment } from '~/entity/payment';
import { AmountEntry } from '~/entity/wallet';
import { setEndpointData } from '~/shared/api';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import {
  Amount,
  Card,
  DetailRow,
  Divider,
  type StepPosition,
  StepScreen,
  TextField,
  useCommonMessages,
} from '~/shared/ui';

import { useMessages } from '../model/messages';

export interface TransferDraft {
  amountText: string;
  currency: Currency;
  note: string;
}

interface AmountStepProps {
  position: StepPosition;
  recipient: Recipient;
  draft: TransferDraft;
  onChange: (draft: TransferDraft) => void;
}

export function AmountStep({ position, recipient, draft, onChange }: AmountStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { formatMoney } = useFormatters();
  const name = isolateText(recipient.maskedName, useLanguage());
  const { currency, note } = draft;
  const amount = parseAmount(draft.amountText, currency).value;

  const payment = usePayment(transferEndpoints.create, {
    // The receipt then opens without waiting for a second request.
    onSuccess: (transfer) =>
      setEndpointData(
        transferEndpoints.get,
        { params: { id: transfer.id } },
        {
          ...transfer,
          direction: 'sent',
          counterpartyName: recipient.maskedName,
          recipientPhone: recipient.phone,
        }
      ),
  });

  function submitTransfer(): void {
    if (amount === undefined) return;
    payment.mutate({
      body: { phone: recipient.phone, amount, currency, note, expectedTotal: amount },
      description: t('pinDescription', { total: formatMoney(amount, currency), name }),
      confirmLabel: t('confirm'),
      receiptPath: '/transfers/:id',
    });
  }

  return (
    <StepScreen
      position={position}
      question={t('amountQuestion')}
      footer={
        <SubmitFooter
          label={common('continue')}
          action={payment}
          disabled={amount === undefined}
          onPress={submitTransfer}
        />
      }>
      <AmountEntry
        onEdit={payment.reset}
        value={draft.amountText}
        onChange={(amountText) => onChange({ ...draft, amountText })}
        currency={currency}
        onCurrencyChange={(newCurrency) => onChange({ ...draft, currency: newCurrency })}
      />
      <Card tone="ink">
        <DetailRow label={t('recipient')}>{name}</DetailRow>
        <DetailRow label={common('phone')}>{formatPhone(recipient.phone)}</DetailRow>
        <DetailRow label={common('fee')}>{common('free')}</DetailRow>
        <Divider />
        <DetailRow label={common('total')} emphasized>
          <Amount amount={amount ?? 0} currency={currency} />
        </DetailRow>
      </Card>
      <TextField
        label={t('note')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={(newNote) => onChange({ ...draft, note: newNote })}
      />
    </StepScreen>
  );
}

import { booksEndpoints, type Settlement, SETTLEMENT_DIRECTIONS } from '@qamariya/contracts/books';
import { createTypedAmountSchema, CURRENCY_SYMBOLS } from '@qamariya/contracts/money';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { usePayment } from '~/entity/payment';
import { CurrencyChips, FormTextField, useZodForm } from '~/shared/form';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import { ChipGroup, Sheet, showToast, useCommonMessages, useGuardedClose } from '~/shared/ui';

import { useMessages } from '../model/messages';

const referenceSchema = booksEndpoints.recordSettlement.body.shape.reference;

interface SettlementSheetProps {
  title: string;
  account: Settlement['account'];
  /** The partner, the branch or the biller. */
  owner: { id: Settlement['ownerId']; name: string };
  defaults: Pick<Settlement, 'currency' | 'direction'>;
  /** The route that opens when the outcome is learned only after a restart. */
  resultPath: string;
  onClose: () => void;
}

/** Records money that moved between the treasury and a partner, a till or the biller. */
export function SettlementSheet({
  title,
  account,
  owner,
  defaults,
  resultPath,
  onClose,
}: SettlementSheetProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const { formatList, formatMoney } = useFormatters();
  const [direction, setDirection] = useState(defaults.direction);
  const [currency, setCurrency] = useState(defaults.currency);
  const form = useZodForm(
    z.object({ amount: createTypedAmountSchema(currency), reference: referenceSchema }),
    { amount: '', reference: '' }
  );
  const { isDirty } = form.formState;
  const settlement = usePayment(booksEndpoints.recordSettlement, {
    opensReceipt: false,
    onSuccess() {
      showToast(t('recorded'));
      onClose();
    },
  });

  const submitSettlement = form.handleSubmit(({ amount, reference }) =>
    settlement.mutate({
      body: { account, ownerId: owner.id, direction, amount, currency, reference },
      description: formatList([title, owner.name, formatMoney(amount, currency)]),
      confirmLabel: t('record'),
      requiresPin: false,
      receiptPath: resultPath,
    })
  );

  const closeSheet = useGuardedClose(isDirty, onClose);

  return (
    <Sheet
      title={title}
      subtitle={owner.name}
      onClose={closeSheet}
      footer={<SubmitFooter label={t('record')} action={settlement} onPress={submitSettlement} />}>
      <ChipGroup
        label={t('direction')}
        layout="center"
        options={SETTLEMENT_DIRECTIONS.map((value) => ({
          value,
          label: t(account === 'till' ? `till_${value}` : value),
        }))}
        value={direction}
        onChange={setDirection}
      />
      <FormTextField
        control={form.control}
        name="amount"
        label={common('amount')}
        inputMode="decimal"
        trailing={CURRENCY_SYMBOLS[currency][language]}
      />
      <CurrencyChips value={currency} onChange={setCurrency} />
      <FormTextField
        control={form.control}
        name="reference"
        label={common('reference')}
        hint={t('referenceHint')}
      />
    </Sheet>
  );
}

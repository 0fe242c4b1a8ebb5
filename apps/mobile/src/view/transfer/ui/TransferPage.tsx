import { type Currency, currencySchema } from '@qamariya/contracts/money';
import type { Recipient } from '@qamariya/contracts/transfers';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { formatAmountParam } from '~/entity/wallet';

import { useMessages } from '../model/messages';
import { AmountStep, type TransferDraft } from './AmountStep';
import { RecipientStep } from './RecipientStep';

/** A QR code or "Do it again" fills these in. `amount` is in minor units. */
type TransferParams = Partial<Record<'phone' | 'amount' | 'currency', string>>;

function createDraft(params: TransferParams): TransferDraft {
  const currency: Currency = currencySchema.catch('YER').parse(params.currency);
  return {
    currency,
    amountText: formatAmountParam(params.amount, currency),
    note: '',
  };
}

export function TransferPage(): ReactNode {
  const t = useMessages();
  const params = useLocalSearchParams<TransferParams>();
  const [step, setStep] = useState(1);
  const [recipient, setRecipient] = useState<Recipient>();
  const [draft, setDraft] = useState(() => createDraft(params));
  const position = { title: t('title'), step, stepCount: 2 };

  function selectRecipient(foundRecipient: Recipient): void {
    setRecipient(foundRecipient);
    setStep(2);
  }

  if (step === 1 || !recipient) {
    return (
      <RecipientStep
        position={position}
        initialPhone={recipient?.phone ?? params.phone ?? ''}
        looksUpOnMount={!recipient && params.phone !== undefined}
        hasUnsavedInput={draft.amountText !== ''}
        onFound={selectRecipient}
      />
    );
  }
  return (
    <AmountStep
      position={{ ...position, onBack: () => setStep(1) }}
      recipient={recipient}
      draft={draft}
      onChange={setDraft}
    />
  );
}

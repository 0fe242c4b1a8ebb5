import type { ReactNode } from 'react';

import { AmountEntry, useBalance } from '~/entity/wallet';
import { Banner, Button, StepScreen, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import type { SendStepProps } from '../model/stepProps';
import { useQuote } from '../model/useQuote';
import { CostSummary } from './CostSummary';
import { NetworkList } from './NetworkList';

export function AmountStep({ position, draft, onContinue, ...choice }: SendStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { destination, network, onChange } = choice;
  const quote = useQuote(draft, network);
  const balance = useBalance(draft.currency);
  const hasAmount = quote.amount > 0;

  return (
    <StepScreen
      position={position}
      question={t('amountQuestion', { name: quote.firstName })}
      hint={`${network.name} · ${network.payout}`}
      footer={
        <>
          {balance !== undefined && quote.total > balance && (
            <Banner tone="amber" message={t('overBalance')} />
          )}
          <Button label={common('continue')} disabled={!hasAmount} onPress={onContinue} />
        </>
      }>
      <AmountEntry
        value={draft.amountText}
        onChange={(amountText) => onChange({ amountText })}
        currency={draft.currency}
        onCurrencyChange={(currency) => onChange({ currency })}
        onSubmit={hasAmount ? onContinue : undefined}
      />
      <CostSummary quote={quote} />
      {hasAmount && destination.networks.length > 1 && (
        <NetworkList title={t('compare')} money={quote} {...choice} />
      )}
    </StepScreen>
  );
}

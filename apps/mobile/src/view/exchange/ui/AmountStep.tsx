import { calculateExchange, type exchangeEndpoints } from '@qamariya/contracts/exchange';
import { CURRENCIES, CURRENCY_NAMES, formatAmount, parseAmount } from '@qamariya/contracts/money';
import type { RateSnapshot } from '@qamariya/contracts/rates';
import type { ReactNode } from 'react';

import { StaleRatesBanner } from '~/entity/rate';
import { AmountEntry, useBalance } from '~/entity/wallet';
import type { EndpointMutation } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import {
  Amount,
  Card,
  Chip,
  ChipGroup,
  DetailRow,
  Divider,
  Section,
  type StepPosition,
  StepScreen,
  useCommonMessages,
} from '~/shared/ui';

import { changeFromCurrency, type ExchangeDraft, type QuoteInput } from '../model/draft';
import { useMessages } from '../model/messages';
import { RateRows } from './RateRows';

interface AmountStepProps {
  position: StepPosition;
  rates: RateSnapshot;
  draft: ExchangeDraft;
  onChange: (draft: ExchangeDraft) => void;
  quoteRequest: EndpointMutation<typeof exchangeEndpoints.createQuote>;
  onRequestQuote: (input: QuoteInput) => void;
}

export function AmountStep({
  position,
  rates,
  draft,
  onChange,
  quoteRequest,
  onRequestQuote,
}: AmountStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const { amountText, fromCurrency, toCurrency } = draft;
  const fromAmount = parseAmount(amountText, fromCurrency).value ?? 0;
  const balance = useBalance(fromCurrency) ?? 0;
  const body = { fromCurrency, fromAmount, toCurrency };
  const terms = calculateExchange(rates.quotes, body);
  const targetOptions = CURRENCIES.filter((value) => value !== fromCurrency).map((value) => ({
    value,
    label: CURRENCY_NAMES[value][language],
  }));

  return (
    <StepScreen
      position={position}
      question={t('amountQuestion')}
      actions={
        balance > 0 && (
          <Chip
            label={t('wholeBalance')}
            onPress={() => onChange({ ...draft, amountText: formatAmount(balance, fromCurrency) })}
          />
        )
      }
      hasUnsavedInput={amountText !== ''}
      footer={
        rates.isStale ? (
          <StaleRatesBanner />
        ) : (
          <SubmitFooter
            label={common('continue')}
            action={quoteRequest}
            disabled={fromAmount === 0}
            onPress={() => onRequestQuote(body)}
          />
        )
      }>
      <AmountEntry
        value={amountText}
        onChange={(text) => onChange({ ...draft, amountText: text })}
        currency={fromCurrency}
        onCurrencyChange={(currency) => onChange(changeFromCurrency(draft, currency))}
      />
      <Card>
        <Section title={t('into')}>
          <ChipGroup
            label={t('into')}
            options={targetOptions}
            value={toCurrency}
            onChange={(currency) => onChange({ ...draft, toCurrency: currency })}
          />
        </Section>
        <RateRows terms={terms} />
        <Divider />
        <DetailRow label={t('youGet')} emphasized>
          <Amount amount={terms.toAmount} currency={toCurrency} variant="heading" tone="brand" />
        </DetailRow>
      </Card>
    </StepScreen>
  );
}

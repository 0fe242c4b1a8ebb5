import { exchangeEndpoints, QUOTE_LIFETIME_MS } from '@qamariya/contracts/exchange';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useRates } from '~/entity/rate';
import { useWallets } from '~/entity/wallet';
import { useEndpointMutation } from '~/shared/api';
import { QueryView } from '~/shared/query';
import { Screen } from '~/shared/ui';

import {
  createDraft,
  type ExchangeDraft,
  type ExchangeParams,
  type QuoteInput,
} from '../model/draft';
import { useMessages } from '../model/messages';
import { AmountStep } from './AmountStep';
import { QuoteStep, type TimedQuote } from './QuoteStep';

export function ExchangePage(): ReactNode {
  const t = useMessages();
  const params = useLocalSearchParams<ExchangeParams>();
  const rates = useRates();
  const wallets = useWallets().data?.items ?? [];
  const [editedDraft, setDraft] = useState<ExchangeDraft>();
  const draft = editedDraft ?? createDraft(params, wallets);
  const [quote, setQuote] = useState<TimedQuote>();
  const quoteRequest = useEndpointMutation(exchangeEndpoints.createQuote);
  const position = { title: t('title'), step: 1, stepCount: 2 };

  function requestQuote(body: QuoteInput): void {
    quoteRequest.mutate(
      { body },
      { onSuccess: (reply) => setQuote({ ...reply, deadlineMs: Date.now() + QUOTE_LIFETIME_MS }) }
    );
  }

  /** The reset discards the reply to a pending request, which is for the previous draft. */
  function editDraft(newDraft: ExchangeDraft): void {
    quoteRequest.reset();
    setQuote(undefined);
    setDraft(newDraft);
  }

  if (!rates.data)
    return (
      <Screen title={t('title')}>
        <QueryView query={rates} />
      </Screen>
    );
  if (!quote) {
    return (
      <AmountStep
        position={position}
        rates={rates.data}
        draft={draft}
        onChange={editDraft}
        quoteRequest={quoteRequest}
        onRequestQuote={requestQuote}
      />
    );
  }
  return (
    <QuoteStep
      key={quote.quoteToken}
      position={{ ...position, step: 2, onBack: () => editDraft(draft) }}
      quote={quote}
      quoteRequest={quoteRequest}
      onRequestQuote={requestQuote}
    />
  );
}

import {
  exchangeEndpoints,
  type ExchangeQuote,
  exchangeRefusals,
  QUOTE_LIFETIME_MS,
} from '@qamariya/contracts/exchange';
import { SECOND_MS } from '@qamariya/contracts/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePayment } from '~/entity/payment';
import { type EndpointMutation, hasRefusalCode, setEndpointData } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { useNow } from '~/shared/lib';
import { SubmitFooter } from '~/shared/query';
import {
  Amount,
  Card,
  ProgressBar,
  type StepPosition,
  StepScreen,
  Text,
  useCommonMessages,
} from '~/shared/ui';

import type { QuoteInput } from '../model/draft';
import { useMessages } from '../model/messages';
import { RateRows } from './RateRows';

export interface TimedQuote extends ExchangeQuote {
  /** The expiry on this device's clock, which can differ from the server's. */
  deadlineMs: number;
}

interface QuoteStepProps {
  position: StepPosition;
  quote: TimedQuote;
  quoteRequest: EndpointMutation<typeof exchangeEndpoints.createQuote>;
  onRequestQuote: (input: QuoteInput) => void;
}

export function QuoteStep({
  position,
  quote,
  quoteRequest,
  onRequestQuote,
}: QuoteStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { formatMoney } = useFormatters();
  const now = useNow();
  const payment = usePayment(exchangeEndpoints.create, {
    onSuccess: (reply) =>
      setEndpointData(exchangeEndpoints.get, { params: { id: reply.id } }, reply),
  });

  const { fromCurrency, fromAmount, toCurrency, toAmount, quoteToken } = quote;
  const isRefused = hasRefusalCode(
    payment.error,
    exchangeRefusals.quoteExpired,
    exchangeRefusals.rateChanged
  );
  const remainingMs = isRefused ? 0 : Math.max(0, quote.deadlineMs - now);
  const timeLeft = t('timeLeft', { count: Math.ceil(remainingMs / SECOND_MS) });

  function submitExchange(): void {
    payment.mutate({
      body: { quoteToken, expectedTotal: fromAmount },
      description: t('pinDescription', {
        from: formatMoney(fromAmount, fromCurrency),
        to: formatMoney(toAmount, toCurrency),
      }),
      confirmLabel: t('confirm'),
      receiptPath: '/exchange/:id',
    });
  }

  const footer =
    remainingMs > 0 ? (
      <SubmitFooter label={common('confirm')} action={payment} onPress={submitExchange} />
    ) : (
      <SubmitFooter
        label={t('renew')}
        action={{ error: quoteRequest.error ?? payment.error, isPending: quoteRequest.isPending }}
        onPress={() => onRequestQuote({ fromCurrency, fromAmount, toCurrency })}
      />
    );

  return (
    <StepScreen position={position} question={t('quoteQuestion')} footer={footer}>
      <Card tone="ink">
        <View>
          <Text variant="small" tone="muted">
            {t('youPay')}
          </Text>
          <Amount
            amount={fromAmount}
            currency={fromCurrency}
            variant="title"
            adjustsFontSizeToFit
          />
        </View>
      </Card>
      <Card tone="brand" className="-mt-2">
        <View>
          <Text variant="small" tone="brand">
            {t('youGet')}
          </Text>
          <Amount
            amount={toAmount}
            currency={toCurrency}
            variant="title"
            tone="brand"
            adjustsFontSizeToFit
          />
        </View>
      </Card>
      <Card>
        <RateRows terms={quote} />
      </Card>
      <View className="gap-2">
        <ProgressBar label={timeLeft} fraction={remainingMs / QUOTE_LIFETIME_MS} />
        <Text variant="small" tone={remainingMs > 0 ? 'muted' : 'amber'} align="center">
          {timeLeft}
        </Text>
      </View>
    </StepScreen>
  );
}

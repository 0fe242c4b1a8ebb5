import { matchAccountNo, providerEndpoints } from '@qamariya/contracts/billing';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { QueryView } from '~/shared/query';
import { EmptyState, Screen, type StepPosition } from '~/shared/ui';

import { type BillAccount, useSavedNumbers } from '../model/billAccount';
import { useMessages } from '../model/messages';
import { type NumberDraft, NumberStep } from './NumberStep';
import { SavedNumberList } from './SavedNumberList';

interface AccountFlowProps {
  product: 'bills' | 'bundles';
  renderPaymentStep: (account: BillAccount, position: StepPosition) => ReactNode;
}

/** Asks for a provider and number, unless the route's parameters give them, and then for the payment. */
export function AccountFlow({ product, renderPaymentStep }: AccountFlowProps): ReactNode {
  const t = useMessages();
  const params = useLocalSearchParams<{ provider?: string; accountNo?: string }>();
  const [step, setStep] = useState(params.accountNo ? 2 : 1);
  const [draft, setDraft] = useState<NumberDraft>({
    providerId: params.provider,
    text: params.accountNo ?? '',
  });
  const savedNumbers = useSavedNumbers();
  const providersQuery = useEndpointQuery(providerEndpoints.list, {}, { persist: true });

  const providers = (providersQuery.data?.items ?? []).filter(
    ({ hasBundles }) => product === 'bills' || hasBundles
  );
  const provider = providers.find(({ id }) => id === draft.providerId);
  const accountNo = provider && matchAccountNo(provider, draft.text);
  const position = { title: t(`${product}Title`), step: 1, stepCount: 2 };

  if (providers.length === 0) {
    return (
      <Screen title={position.title}>
        <QueryView query={providersQuery}>
          {() => <EmptyState title={t(`${product}Unavailable`)} message={t('unavailableHint')} />}
        </QueryView>
      </Screen>
    );
  }
  if (step === 2 && accountNo) {
    return renderPaymentStep(
      { provider, accountNo },
      { ...position, step, onBack: () => setStep(1) }
    );
  }

  function editDraft(newDraft: NumberDraft): void {
    setDraft(newDraft);
    setStep(1);
  }

  function selectAccount(account: BillAccount): void {
    setDraft({ providerId: account.provider.id, text: account.accountNo });
    setStep(2);
  }

  return (
    <NumberStep
      position={position}
      question={t(`${product}Question`)}
      providers={providers}
      draft={draft}
      onChange={editDraft}
      onSubmit={selectAccount}>
      <SavedNumberList providers={providers} savedNumbers={savedNumbers} onSelect={selectAccount} />
    </NumberStep>
  );
}

import {
  billingRefusals,
  matchAccountNo,
  type Provider,
  suggestProviders,
} from '@qamariya/contracts/billing';
import { type ReactNode, useState } from 'react';

import { useLanguage } from '~/shared/i18n';
import { Button, type StepPosition, StepScreen, TextField, useCommonMessages } from '~/shared/ui';

import type { BillAccount } from '../model/billAccount';
import { useMessages } from '../model/messages';
import { ProviderGrid } from './ProviderGrid';

export interface NumberDraft {
  providerId: string | undefined;
  text: string;
}

interface NumberStepProps {
  position: StepPosition;
  question: string;
  providers: Provider[];
  draft: NumberDraft;
  onChange: (draft: NumberDraft) => void;
  onSubmit: (account: BillAccount) => void;
  children: ReactNode;
}

/** Keeps the selected provider unless the number points to others. It never guesses among several. */
function selectProviderId(
  providers: Provider[],
  { providerId, text }: NumberDraft
): string | undefined {
  const candidateIds = suggestProviders(providers, text).map(({ id }) => id);
  if (candidateIds.length === 0) return providerId;
  return candidateIds.length === 1 ? candidateIds[0] : candidateIds.find((id) => id === providerId);
}

export function NumberStep({
  position,
  question,
  providers,
  draft,
  onChange,
  onSubmit,
  children,
}: NumberStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const provider = providers.find(({ id }) => id === draft.providerId);
  const accountNo = provider && matchAccountNo(provider, draft.text);
  const isNumberInvalid = hasSubmitted && provider && !accountNo;

  function changeText(text: string): void {
    setHasSubmitted(false);
    onChange({ text, providerId: selectProviderId(providers, { ...draft, text }) });
  }

  function submitNumber(): void {
    if (accountNo) onSubmit({ provider, accountNo });
    else setHasSubmitted(true);
  }

  return (
    <StepScreen
      position={position}
      question={question}
      hasUnsavedInput={draft.text !== ''}
      footer={
        <Button label={common('continue')} disabled={draft.text === ''} onPress={submitNumber} />
      }>
      <TextField
        label={t('numberLabel')}
        hint={t('numberHint')}
        error={
          isNumberInvalid ? billingRefusals.invalidAccountNo(provider).text[language] : undefined
        }
        inputMode="tel"
        maxLength={40}
        placeholder={provider?.patterns[0]}
        value={draft.text}
        onChangeText={changeText}
        onSubmitEditing={submitNumber}
      />
      <ProviderGrid
        providers={providers}
        selectedId={draft.providerId}
        error={hasSubmitted && !provider ? t('chooseProvider') : undefined}
        onSelect={(providerId) => onChange({ ...draft, providerId })}
      />
      {children}
    </StepScreen>
  );
}

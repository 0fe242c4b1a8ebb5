import type { RecentReceiver } from '@qamariya/contracts/remittances';
import { type ReactNode, useState } from 'react';

import type { SendDraft } from '../model/draft';
import { useMessages } from '../model/messages';
import type { Destination } from '../model/networks';
import type { SendStepProps } from '../model/stepProps';
import { AmountStep } from './AmountStep';
import { DestinationStep } from './DestinationStep';
import { ReceiverStep } from './ReceiverStep';
import { ReviewStep } from './ReviewStep';

const STEPS = { destination: 1, receiver: 2, amount: 3, review: 4 };

interface SendFlowProps {
  destinations: Destination[];
  initialDraft: SendDraft;
}

export function SendFlow({ destinations, initialDraft }: SendFlowProps): ReactNode {
  const t = useMessages();
  const [draft, setDraft] = useState(initialDraft);
  const [requestedStep, setRequestedStep] = useState(
    initialDraft.receiverPhone === '' ? STEPS.destination : STEPS.amount
  );

  const destination = destinations.find(({ code }) => code === draft.country) ?? destinations[0];
  if (!destination) throw new Error('destinations must include the country of the own network');
  const network =
    destination.networks.find(({ partnerId }) => partnerId === draft.partnerId) ??
    destination.networks[0];

  // A network that is no longer offered is never replaced silently: the user chooses again.
  const isChoiceOffered =
    destination.code === draft.country && network.partnerId === draft.partnerId;
  const step = isChoiceOffered ? requestedStep : STEPS.destination;

  function updateDraft(changes: Partial<SendDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function selectRecentReceiver(receiver: RecentReceiver): void {
    updateDraft(receiver);
    setRequestedStep(STEPS.amount);
  }

  const stepProps: SendStepProps = {
    position: {
      title: t('title'),
      step,
      stepCount: STEPS.review,
      onBack: step === STEPS.destination ? undefined : () => setRequestedStep(step - 1),
    },
    draft,
    destination,
    network,
    onChange: updateDraft,
    onContinue() {
      updateDraft({ country: destination.code, partnerId: network.partnerId });
      setRequestedStep(step + 1);
    },
  };

  if (step === STEPS.receiver) return <ReceiverStep {...stepProps} />;
  if (step === STEPS.amount) return <AmountStep {...stepProps} />;
  if (step === STEPS.review) return <ReviewStep {...stepProps} />;
  return (
    <DestinationStep
      {...stepProps}
      destinations={destinations}
      onSelectRecent={selectRecentReceiver}
    />
  );
}

import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsRtl } from '~/shared/i18n';

import { Button } from './Button';
import { Entrance } from './Entrance';
import { useControlMessages } from './messages';
import { Screen, type ScreenProps } from './Screen';
import { Text } from './Text';

/** Where a step sits in its flow. The flow's page builds it and passes it to each step. */
export interface StepPosition {
  title: string;
  /** Starts at 1. */
  step: number;
  stepCount: number;
  onBack?: () => void;
  /** Moves on from a step that is already complete, without changing it. */
  onNext?: () => void;
}

interface StepScreenProps extends Pick<
  ScreenProps,
  'footer' | 'hasUnsavedInput' | 'actions' | 'children'
> {
  position: StepPosition;
  question: string;
  hint?: string;
}

/** One question of a flow. */
export function StepScreen({
  position,
  question,
  hint,
  children,
  ...screen
}: StepScreenProps): ReactNode {
  const t = useControlMessages();
  const offsetX = useIsRtl() ? -16 : 16;
  const { title, step, stepCount, onBack, onNext } = position;
  const nextButton = onNext && (
    <Button label={t('skipStep')} variant="text" compact onPress={onNext} />
  );

  return (
    <Screen title={title} onBack={onBack} actions={nextButton} {...screen}>
      <View
        accessible
        role="img"
        aria-label={t('step', { step, total: stepCount })}
        className="flex-row gap-1.5">
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-1 flex-1 rounded-full',
              index < step ? 'bg-brand-600' : 'bg-ink-100'
            )}
          />
        ))}
      </View>
      <Entrance key={step} offsetX={offsetX} style={{ flexGrow: 1, gap: 16 }}>
        <View className="gap-1 py-1">
          <Text role="heading" variant="title">
            {question}
          </Text>
          {hint !== undefined && <Text tone="muted">{hint}</Text>}
        </View>
        {children}
      </Entrance>
    </Screen>
  );
}

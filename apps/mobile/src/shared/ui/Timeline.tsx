import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const MARKER_CLASSES = {
  done: 'bg-brand-600',
  current: 'border-[7px] border-brand-600 bg-white',
  upcoming: 'border-2 border-ink-300 bg-white',
  failed: 'bg-ruby-600',
};

export interface TimelineStep {
  label: string;
  state: keyof typeof MARKER_CLASSES;
  /** Already formatted. */
  time?: string;
  note?: string;
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactNode {
  return (
    <View role="list">
      {steps.map(({ label, state, time, note }, index) => {
        const nextStep = steps[index + 1];
        return (
          <View key={index} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <View
                className={clsx(
                  'h-6 w-6 items-center justify-center rounded-full',
                  MARKER_CLASSES[state]
                )}>
                {state === 'done' && <Icon icon={Check} size={14} tone="white" />}
                {state === 'failed' && <Icon icon={X} size={14} tone="white" />}
              </View>
              {nextStep && (
                <View
                  className={clsx(
                    'w-0.5 flex-1',
                    nextStep.state === 'upcoming' ? 'bg-ink-100' : 'bg-brand-600'
                  )}
                />
              )}
            </View>
            <View className={clsx('flex-1', nextStep && 'pb-5')}>
              <Text
                weight={state === 'upcoming' ? 'regular' : 'semibold'}
                tone={state === 'upcoming' ? 'muted' : 'ink'}>
                {label}
              </Text>
              {note !== undefined && (
                <Text variant="caption" tone="muted">
                  {note}
                </Text>
              )}
            </View>
            <Text variant="caption" tone="muted" className="pt-1">
              {time}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { BACKGROUND_CLASSES, type Tone } from '~/shared/theme';

/** An outlined white card, or a tinted one when `tone` is set. */
export function Card({ tone, className, ...props }: ViewProps & { tone?: Tone }): ReactNode {
  return (
    <View
      className={clsx(
        'gap-2.5 rounded-2xl p-4',
        tone ? BACKGROUND_CLASSES[tone] : 'border border-ink-100 bg-white',
        className
      )}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-ink-900/10" />;
}

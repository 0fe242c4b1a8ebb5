import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const FILL_CLASSES = { brand: 'bg-brand-600', amber: 'bg-amber-400', ruby: 'bg-ruby-600' };

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: keyof typeof FILL_CLASSES;
}

export function ProgressBar({ label, fraction, tone = 'brand' }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-ink-300">
      <View
        className={clsx('h-full rounded-full', FILL_CLASSES[tone])}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}

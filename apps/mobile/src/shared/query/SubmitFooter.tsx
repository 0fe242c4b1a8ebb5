import type { ReactNode } from 'react';

import { useIsOnline } from '~/shared/api';
import { Button } from '~/shared/ui';

import { ErrorBanner } from './ErrorBanner';
import { OfflineBanner } from './OfflineBanner';

interface SubmitFooterProps {
  label: string;
  /** The mutation or payment that `onPress` starts. */
  action: { error: unknown; isPending: boolean };
  disabled?: boolean;
  variant?: 'primary' | 'danger';
  onPress: () => unknown;
}

/** The main button of a screen that calls the server, with its refusal and the offline notice. */
export function SubmitFooter({
  label,
  action,
  disabled,
  variant,
  onPress,
}: SubmitFooterProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? <ErrorBanner error={action.error} /> : <OfflineBanner />}
      <Button
        label={label}
        variant={variant}
        disabled={disabled || !isOnline}
        loading={action.isPending}
        onPress={onPress}
      />
    </>
  );
}

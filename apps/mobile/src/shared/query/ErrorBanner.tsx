import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { ApiError } from '~/shared/api';
import { Banner } from '~/shared/ui';

import { useMessages } from './messages';

/** Returns a refusal's message unchanged, or a general message for any other error. */
export function useErrorMessage(error: unknown): string | undefined {
  const t = useMessages();
  if (!error) return undefined;
  if (!(error instanceof ApiError)) return t('unexpected');
  return error.refusal?.message ?? t(error.serverErrorStatus ? 'serverError' : 'noReply');
}

/** Renders nothing while `error` is empty. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const message = useErrorMessage(error);
  return message === undefined ? null : <Banner tone="ruby" icon={CircleAlert} message={message} />;
}

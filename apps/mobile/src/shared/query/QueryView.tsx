import { commonRefusals } from '@qamariya/contracts/http';
import type { ReactNode } from 'react';

import { hasRefusalCode, useIsOnline } from '~/shared/api';
import { colors } from '~/shared/theme';
import { EmptyState, SkeletonRows, useCommonMessages } from '~/shared/ui';

import { useErrorMessage } from './ErrorBanner';
import { useMessages } from './messages';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children?: (data: Data) => ReactNode;
}

/** Renders a query's data, or else its loading, offline or error state. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const isOnline = useIsOnline();
  const errorMessage = useErrorMessage(query.error);

  if (query.data !== undefined) return children?.(query.data);
  if (!isOnline)
    return (
      <EmptyState markColor={colors.amber[400]} title={t('offline')} message={t('offlineHint')} />
    );
  if (errorMessage === undefined) return skeleton;
  if (hasRefusalCode(query.error, commonRefusals.notFound))
    return <EmptyState title={t('notFound')} message={t('notFoundHint')} />;
  return (
    <EmptyState
      markColor={colors.ink[300]}
      title={t('loadFailed')}
      message={errorMessage}
      action={{ label: common('retry'), onPress: query.refetch }}
    />
  );
}

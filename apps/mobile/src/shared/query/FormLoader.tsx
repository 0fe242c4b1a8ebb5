import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { Screen } from '~/shared/ui';

import { QueryView } from './QueryView';

interface FormLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  onBack?: () => void;
  /** Renders the form's whole screen. */
  children: (data: Data) => ReactNode;
}

/** Waits for a fresh reply before it mounts a form, because saving cached values would undo newer ones. */
export function FormLoader<Data>({
  title,
  query,
  onBack,
  children,
}: FormLoaderProps<Data>): ReactNode {
  const [mountedAt] = useState(Date.now);
  if (query.data !== undefined && query.dataUpdatedAt >= mountedAt) return children(query.data);
  return (
    <Screen title={title} onBack={onBack}>
      <QueryView query={{ data: undefined, error: query.error, refetch: query.refetch }} />
    </Screen>
  );
}

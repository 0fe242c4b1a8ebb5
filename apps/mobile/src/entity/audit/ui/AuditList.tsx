import { auditEndpoints } from '@qamariya/contracts/audit';
import type { Wire } from '@qamariya/contracts/http';
import type { ReactNode } from 'react';

import { useEndpointList } from '~/shared/api';
import { PagedList } from '~/shared/query';
import { EmptyState, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { AuditRow } from './AuditRow';

export function AuditList({ query }: { query: Wire<typeof auditEndpoints.list.query> }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const entries = useEndpointList(auditEndpoints.list, { query });

  return (
    <PagedList
      query={entries}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <AuditRow entry={entry} />}
      empty={<EmptyState title={query.q || query.date ? common('noMatches') : t('empty')} />}
    />
  );
}

import { verificationEndpoints } from '@qamariya/contracts/verification';
import type { ReactNode } from 'react';

import { useProfileRefresh } from '~/entity/user';
import { type EndpointQuery, useEndpointMutation, useEndpointQuery } from '~/shared/api';
import { useCountries } from '~/shared/form';
import { goHome } from '~/shared/lib';
import { QueryView, SubmitFooter } from '~/shared/query';
import { Button, Screen, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { StageDetails } from './StageDetails';
import { VerificationFlow } from './VerificationFlow';

const POLL_INTERVAL_MS = 10_000;

function StageScreen({
  query,
}: {
  query: EndpointQuery<typeof verificationEndpoints.getStatus>;
}): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const start = useEndpointMutation(verificationEndpoints.startDraft);
  const status = query.data;
  useProfileRefresh();
  // Prefetches for `StageDetails` and the flow.
  useCountries();

  function renderFooter(): ReactNode {
    if (!status) return null;
    if (status.stage === 'in_review') return <Button label={common('done')} onPress={goHome} />;
    return (
      <SubmitFooter
        label={t(status.draft ? 'resume' : status.stage)}
        action={start}
        onPress={() => start.mutate({})}
      />
    );
  }

  if (start.data) return <VerificationFlow initialDraft={start.data} />;
  return (
    <Screen title={t('title')} onRefresh={query.refetch} footer={renderFooter()}>
      <QueryView query={query}>{(data) => <StageDetails status={data} />}</QueryView>
    </Screen>
  );
}

export function VerificationPage(): ReactNode {
  const query = useEndpointQuery(
    verificationEndpoints.getStatus,
    {},
    {
      getPollInterval: (status) => status?.stage === 'in_review' && POLL_INTERVAL_MS,
    }
  );
  // A new stage, after a submission or a decision, closes the flow and shows the result.
  return <StageScreen key={query.data?.stage} query={query} />;
}

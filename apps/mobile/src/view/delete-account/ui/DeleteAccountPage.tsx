import { deletionEndpoints } from '@qamariya/contracts/privacy';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { requestPin } from '~/entity/payment';
import { callEndpoint, useEndpointMutation, useEndpointQuery } from '~/shared/api';
import { QueryView, SubmitFooter } from '~/shared/query';
import { useSessionUser } from '~/shared/session';
import { Button, Card, Mark, Screen, showToast, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { Consequences } from './Consequences';
import { DeletionStatus } from './DeletionStatus';

const POLL_INTERVAL_MS = 30_000;

function VisitorScreen(): ReactNode {
  const t = useMessages();
  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('signIn')}
          onPress={() => router.push({ pathname: '/sign-in', params: { next: '/delete-account' } })}
        />
      }>
      <Card tone="brand" className="items-center py-6">
        <Mark width={88} />
        <Text variant="heading" align="center">
          {t('visitorTitle')}
        </Text>
        <Text variant="small" tone="muted" align="center">
          {t('visitorMessage')}
        </Text>
      </Card>
      <Consequences />
      <Button label={t('notice')} variant="text" onPress={() => router.push('/privacy-notice')} />
    </Screen>
  );
}

function OwnerScreen(): ReactNode {
  const t = useMessages();
  const status = useEndpointQuery(
    deletionEndpoints.getStatus,
    {},
    {
      getPollInterval: (reply) => reply?.request?.status === 'open' && POLL_INTERVAL_MS,
    }
  );
  const withdrawal = useEndpointMutation(deletionEndpoints.withdraw, {
    onSuccess: () => showToast(t('withdrawn')),
  });
  const creation = useMutation({
    mutationFn: () =>
      requestPin({ description: t('pinDescription'), confirmLabel: t('request') }, (pinDigest) =>
        callEndpoint(deletionEndpoints.create, { body: { pinDigest } })
      ),
    onSettled: () => status.refetch(),
  });

  const request = status.data?.request;
  const footer = request?.actions.includes('withdraw') ? (
    <SubmitFooter
      label={t('withdraw')}
      action={withdrawal}
      onPress={() => withdrawal.mutate({ params: { id: request.id } })}
    />
  ) : (
    <SubmitFooter
      label={t('request')}
      variant="danger"
      action={creation}
      disabled={!status.data}
      onPress={creation.mutate}
    />
  );

  return (
    <Screen title={t('title')} onRefresh={status.refetch} footer={status.data && footer}>
      <QueryView query={status}>{(data) => <DeletionStatus {...data} />}</QueryView>
    </Screen>
  );
}

/** Visitors can open it too, because the app stores link to it. */
export function DeleteAccountPage(): ReactNode {
  return useSessionUser() ? <OwnerScreen /> : <VisitorScreen />;
}

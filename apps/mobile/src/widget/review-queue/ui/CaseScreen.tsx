import type { QueueContract } from '@qamariya/contracts/queues';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { z } from 'zod';

import { useEndpointMutation, useEndpointQuery } from '~/shared/api';
import { ReasonSheet } from '~/shared/form';
import { useIsWide } from '~/shared/lib';
import { ErrorBanner, QueryView } from '~/shared/query';
import {
  Banner,
  Button,
  requestConfirmation,
  Screen,
  showToast,
  Text,
  useCommonMessages,
} from '~/shared/ui';

import { useMessages } from '../model/messages';
import type { CasePresentation, DetailedCase } from '../model/types';
import { CaseBadge } from './CaseBadge';

interface CaseScreenProps<Details extends z.ZodType> extends CasePresentation<Details> {
  id: string;
  onBack: () => void;
  onDecided: () => void;
}

export function CaseScreen<Details extends z.ZodType>({
  id,
  renderDetails,
  getActionLabels,
  onBack,
  onDecided,
  ...props
}: CaseScreenProps<Details>): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const isWide = useIsWide();
  const [isRejecting, setIsRejecting] = useState(false);
  const queue: QueueContract = props.queue;
  const params = { id };
  const caseQuery = useEndpointQuery(queue.get, { params });
  const reviewCase = caseQuery.data as DetailedCase<Details> | undefined;

  const callbacks = {
    onSuccess({ status }: { status: DetailedCase<Details>['status'] }): void {
      setIsRejecting(false);
      showToast(`${t(status)}: ${reviewCase?.title ?? ''}`);
    },
    onDone: onDecided,
  };
  const approval = useEndpointMutation(queue.approve, callbacks);
  const rejection = useEndpointMutation(queue.reject, callbacks);
  const version = reviewCase?.version;
  const actionLabels = (reviewCase && getActionLabels?.(reviewCase)) ?? {};
  const { approve = t('approve'), reject = t('rejectWithReason') } = actionLabels;

  async function approveCase(label: string): Promise<void> {
    const message = actionLabels.approvalWarning;
    if (
      !message ||
      (await requestConfirmation({
        title: label,
        message,
        confirmLabel: common('confirm'),
        destructive: true,
      }))
    ) {
      approval.mutate({ params, body: { version } });
    }
  }

  const hasActions = reviewCase?.status === 'pending' && (approve !== null || reject !== null);
  const footer = hasActions && (
    <>
      <ErrorBanner error={approval.error} />
      <View className={clsx('gap-2', isWide && 'flex-row-reverse')}>
        {approve !== null && (
          <Button
            label={approve}
            variant={actionLabels.isApprovalDestructive ? 'danger' : 'primary'}
            loading={approval.isPending}
            className="min-w-52"
            onPress={() => approveCase(approve)}
          />
        )}
        {reject !== null && (
          <Button
            label={reject}
            variant={actionLabels.isApprovalDestructive ? 'neutral' : 'danger'}
            className="min-w-52"
            onPress={() => setIsRejecting(true)}
          />
        )}
      </View>
    </>
  );

  return (
    <Screen
      title={reviewCase?.title ?? ''}
      topLevel={isWide}
      width="wide"
      onBack={onBack}
      actions={reviewCase && <CaseBadge status={reviewCase.status} />}
      footer={footer}>
      <QueryView query={caseQuery} />
      {reviewCase?.subtitle ? (
        <Text variant="small" tone="muted">
          {reviewCase.subtitle}
        </Text>
      ) : null}
      {reviewCase?.reason ? <Banner title={common('reason')} message={reviewCase.reason} /> : null}
      {reviewCase && renderDetails(reviewCase, onDecided)}
      {isRejecting && (
        <ReasonSheet
          title={reject ?? t('reject')}
          hint={t('reasonHint')}
          confirmLabel={actionLabels.confirmRejection ?? t('reject')}
          action={rejection}
          onSubmit={(reason) => rejection.mutate({ params, body: { reason, version } })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Screen>
  );
}

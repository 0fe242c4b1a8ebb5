import { trackingEndpoints } from '@qamariya/contracts/delivery';
import Banknote from 'lucide-react-native/icons/banknote';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDeliveryMessages } from '~/entity/delivery';
import { useOrderUpdate } from '~/entity/order';
import { useEndpointMutation } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { PrivatePhoto } from '~/shared/photo';
import { ErrorBanner } from '~/shared/query';
import { Banner, Button, Card, requestConfirmation, Text, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import type { OrderDeliveryProps } from '../model/types';
import { ParcelSlipButton } from './ParcelSlipButton';

function ProofPrompt({ order, tracking }: OrderDeliveryProps): ReactNode {
  const t = useMessages();
  const deliveryText = useDeliveryMessages();
  const confirmation = useOrderUpdate();
  const dispute = useEndpointMutation(trackingEndpoints.disputeProof);
  const params = { id: order.id };

  if (!tracking.actions.includes('confirm_proof'))
    return <Banner tone="amber" icon={Hourglass} message={t('awaitingConfirmation')} />;
  return (
    <Card>
      <View>
        <Text role="heading" variant="label">
          {t('proofQuestion')}
        </Text>
        <Text variant="small" tone="muted">
          {t('proofHint')}
        </Text>
      </View>
      <PrivatePhoto
        id={order.id}
        endpoint={trackingEndpoints.getProofPhoto}
        label={deliveryText('proofPhoto')}
        className="aspect-[8/5] w-full rounded-xl"
      />
      {tracking.isProofDisputed && <Banner tone="amber" icon={Hourglass} message={t('disputed')} />}
      <ErrorBanner error={confirmation.error ?? dispute.error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('received')}
          compact
          loading={confirmation.isPending}
          className="grow"
          onPress={() => confirmation.mutate({ params, body: { status: 'delivered' } })}
        />
        {!tracking.isProofDisputed && (
          <Button
            label={t('notReceived')}
            variant="danger"
            compact
            loading={dispute.isPending}
            className="grow"
            onPress={() => dispute.mutate({ params })}
          />
        )}
      </View>
    </Card>
  );
}

function ReturnPrompt({ order, tracking }: OrderDeliveryProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const confirmation = useOrderUpdate();
  const expectsRefund = order.viewer === 'buyer' && order.payMethod === 'wallet';

  async function confirmReturn(): Promise<void> {
    const question = {
      title: t('returnQuestion'),
      message: t('returnEffect'),
      confirmLabel: common('confirm'),
    };
    if (await requestConfirmation(question))
      confirmation.mutate({ params: { id: order.id }, body: { status: 'cancelled' } });
  }

  return (
    <>
      <Banner
        tone="amber"
        icon={Undo}
        title={t('returning')}
        message={t(expectsRefund ? 'refundPending' : 'cancellationPending')}
      />
      <ErrorBanner error={confirmation.error} />
      {tracking.actions.includes('confirm_return') && (
        <Button
          label={t('confirmReturn')}
          loading={confirmation.isPending}
          onPress={confirmReturn}
        />
      )}
    </>
  );
}

/** What the viewer of an order must know or do about its delivery now. */
export function DeliveryPrompts({ order, tracking }: OrderDeliveryProps): ReactNode {
  const t = useMessages();
  const deliveryText = useDeliveryMessages();
  const { formatMoney } = useFormatters();
  const stage = order.status === 'picked_up' ? tracking.stage : null;

  if (stage === 'awaiting_confirmation') return <ProofPrompt order={order} tracking={tracking} />;
  if (stage === 'returning') return <ReturnPrompt order={order} tracking={tracking} />;
  if (order.viewer !== 'trader') return null;
  if (order.status === 'accepted' || order.status === 'ready')
    return <ParcelSlipButton order={order} />;
  if (tracking.shortfall === 0) return null;
  return (
    <Banner
      tone="amber"
      icon={Banknote}
      title={deliveryText('shortBy', { amount: formatMoney(tracking.shortfall) })}
      message={t('shortfallHint')}
    />
  );
}

import { inboundEndpoints, type PartnerRemittance } from '@qamariya/contracts/partner-network';
import { type ReactNode, useState } from 'react';

import { useEndpointMutation } from '~/shared/api';
import { ReasonSheet } from '~/shared/form';
import { AdminScreen, Banner, Button, useCommonMessages } from '~/shared/ui';
import { RemittanceDetails } from '~/widget/partner-remittance';

import { useMessages } from '../model/messages';

interface InboundDetailProps {
  remittance: PartnerRemittance;
  onBack: () => void;
}

export function InboundDetail({ remittance, onBack }: InboundDetailProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const [isReturning, setIsReturning] = useState(false);
  const cancellation = useEndpointMutation(inboundEndpoints.cancel, {
    onSuccess: () => setIsReturning(false),
  });

  return (
    <AdminScreen
      title={remittance.receiverName}
      onBack={onBack}
      footer={
        remittance.status === 'available' && (
          <Button
            label={t('returnToPartner')}
            variant="danger"
            onPress={() => setIsReturning(true)}
          />
        )
      }>
      {remittance.refundReason !== null && (
        <Banner title={common('reason')} message={remittance.refundReason} />
      )}
      <RemittanceDetails remittance={remittance} />
      {isReturning && (
        <ReasonSheet
          title={t('returnToPartner')}
          confirmLabel={common('confirm')}
          action={cancellation}
          onSubmit={(reason) =>
            cancellation.mutate({ params: { id: remittance.id }, body: { reason } })
          }
          onClose={() => setIsReturning(false)}
        />
      )}
    </AdminScreen>
  );
}

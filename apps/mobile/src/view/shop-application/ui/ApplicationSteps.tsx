import { type Shop, shopEndpoints } from '@qamariya/contracts/catalog';
import { isolateLtr } from '@qamariya/contracts/language';
import { formatBasisPoints } from '@qamariya/contracts/money';
import { COMMISSION_BASIS_POINTS } from '@qamariya/contracts/orders';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { setEndpointData, useEndpointMutation } from '~/shared/api';
import { SubmitFooter } from '~/shared/query';
import { Banner, Button, StepScreen, useCommonMessages } from '~/shared/ui';
import { IdentityFields, PickupFields, useShopForm } from '~/widget/shop-form';

import { useMessages } from '../model/messages';

export function ApplicationSteps({ rejectedShop }: { rejectedShop: Shop | null }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const [step, setStep] = useState(1);
  const [isUploading, setIsUploading] = useState(false);
  const { control, handleSubmit, trigger } = useShopForm(rejectedShop);
  const { isDirty } = useFormState({ control });
  const application = useEndpointMutation(shopEndpoints.apply, {
    onSuccess: (shop) => setEndpointData(shopEndpoints.getMine, {}, { shop }),
  });
  const submitApplication = handleSubmit((body) => application.mutate({ body }));
  const position = { title: t('applyTitle'), step, stepCount: 2 };

  async function finishIdentityStep(): Promise<void> {
    if (await trigger(['name', 'description'], { shouldFocus: true })) setStep(2);
  }

  if (step === 1) {
    return (
      <StepScreen
        position={position}
        question={t('identityQuestion')}
        hint={t('identityHint', {
          commission: isolateLtr(formatBasisPoints(COMMISSION_BASIS_POINTS)),
        })}
        hasUnsavedInput={isDirty}
        footer={
          <Button label={common('continue')} disabled={isUploading} onPress={finishIdentityStep} />
        }>
        {rejectedShop?.reason ? (
          <Banner tone="ruby" title={t('rejected')} message={rejectedShop.reason} />
        ) : null}
        <IdentityFields control={control} onUploadingChange={setIsUploading} />
      </StepScreen>
    );
  }
  return (
    <StepScreen
      position={{ ...position, onBack: () => setStep(1) }}
      question={t('pickupQuestion')}
      hint={t('pickupHint')}
      footer={<SubmitFooter label={t('apply')} action={application} onPress={submitApplication} />}>
      <PickupFields control={control} />
    </StepScreen>
  );
}

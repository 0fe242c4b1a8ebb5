import { nameSchema, phoneSchema } from '@qamariya/contracts/text';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useRemittanceLabels } from '~/entity/remittance';
import { FormField, FormTextField, PhoneField, useZodForm } from '~/shared/form';
import { Button, StepScreen, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import type { SendStepProps } from '../model/stepProps';

const receiverSchema = z.object({ receiverName: nameSchema, receiverPhone: phoneSchema });

export function ReceiverStep({
  position,
  draft,
  destination,
  onChange,
  onContinue,
}: SendStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const getLabel = useRemittanceLabels();
  const form = useZodForm(receiverSchema, {
    receiverName: draft.receiverName,
    receiverPhone: draft.receiverPhone,
  });

  const submitReceiver = form.handleSubmit((receiver) => {
    onChange(receiver);
    onContinue();
  });

  function saveAndGoBack(): void {
    onChange(form.getValues());
    position.onBack?.();
  }

  return (
    <StepScreen
      position={{ ...position, onBack: saveAndGoBack }}
      question={t('receiverQuestion')}
      footer={<Button label={common('continue')} onPress={submitReceiver} />}>
      <FormTextField
        control={form.control}
        name="receiverName"
        label={getLabel('receiverName')}
        hint={t('nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
      />
      <FormField control={form.control} name="receiverPhone">
        {(field) => (
          <PhoneField
            {...field}
            label={getLabel('receiverPhone')}
            hint={t('phoneHint')}
            defaultPrefix={`+${destination.callingCode}`}
            onSubmitEditing={() => void submitReceiver()}
          />
        )}
      </FormField>
    </StepScreen>
  );
}

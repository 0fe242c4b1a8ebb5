import { cashDeskEndpoints } from '@qamariya/contracts/cash-desk';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useEndpointMutation } from '~/shared/api';
import { ScanButton } from '~/shared/camera';
import { FormField, PhoneField, useZodForm } from '~/shared/form';
import type { QrLink } from '~/shared/qr';
import { SubmitFooter } from '~/shared/query';
import { StepScreen, useCommonMessages } from '~/shared/ui';
import { RequireBranch } from '~/widget/cash-desk';

import { useMessages } from '../model/messages';
import { DepositAmountStep, type DepositDraft } from './DepositAmountStep';

export function DepositPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { phone = '' } = useLocalSearchParams<{ phone?: string }>();
  const form = useZodForm(cashDeskEndpoints.findDepositor.body, { phone });
  const [draft, setDraft] = useState<DepositDraft>({ amountText: '', currency: 'YER' });
  const lookup = useEndpointMutation(cashDeskEndpoints.findDepositor);
  const submitPhone = form.handleSubmit((body) => lookup.mutate({ body }));
  const position = { title: t('deposit'), stepCount: 2 };
  const depositor = lookup.data;

  function handleScan({ params }: QrLink): void {
    form.setValue('phone', params.phone ?? '');
    void submitPhone();
  }

  if (depositor) {
    return (
      <RequireBranch>
        {(branch) => (
          <DepositAmountStep
            position={{ ...position, step: 2, onBack: lookup.reset }}
            branch={branch}
            depositor={depositor}
            draft={draft}
            onChange={setDraft}
          />
        )}
      </RequireBranch>
    );
  }
  return (
    <StepScreen
      position={{ ...position, step: 1 }}
      question={t('depositorQuestion')}
      hint={t('depositorHint')}
      hasUnsavedInput={form.formState.isDirty}
      footer={<SubmitFooter label={common('continue')} action={lookup} onPress={submitPhone} />}>
      <FormField control={form.control} name="phone">
        {(field) => <PhoneField {...field} onSubmitEditing={() => void submitPhone()} />}
      </FormField>
      <ScanButton paths={['/transfer']} onScan={handleScan} />
    </StepScreen>
  );
}

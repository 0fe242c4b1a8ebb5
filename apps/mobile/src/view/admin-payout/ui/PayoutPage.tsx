import { cashDeskEndpoints } from '@qamariya/contracts/cash-desk';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PAYOUT_PATH } from '~/entity/cash-operation';
import { useEndpointMutation } from '~/shared/api';
import { ScanButton } from '~/shared/camera';
import { FormTextField, useZodForm } from '~/shared/form';
import type { QrLink } from '~/shared/qr';
import { SubmitFooter } from '~/shared/query';
import { StepScreen, useCommonMessages } from '~/shared/ui';
import { RequireBranch } from '~/widget/cash-desk';

import { useMessages } from '../model/messages';
import { PayeeStep } from './PayeeStep';

/** The links of a withdrawal voucher and of a remittance. */
const VOUCHER_PATHS = [PAYOUT_PATH, '/receive'];

export function PayoutPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const form = useZodForm(cashDeskEndpoints.findVoucher.body, { code });
  const lookup = useEndpointMutation(cashDeskEndpoints.findVoucher);
  const submitCode = form.handleSubmit((body) => lookup.mutate({ body }));
  const position = { title: t('payout'), stepCount: 2 };
  const voucher = lookup.data;

  function handleScan({ params }: QrLink): void {
    form.setValue('code', params.code ?? '');
    void submitCode();
  }

  if (voucher) {
    return (
      <RequireBranch>
        {(branch) => (
          <PayeeStep
            position={{ ...position, step: 2, onBack: lookup.reset }}
            branch={branch}
            voucher={voucher}
          />
        )}
      </RequireBranch>
    );
  }
  return (
    <StepScreen
      position={{ ...position, step: 1 }}
      question={t('codeQuestion')}
      hint={t('codeHint')}
      hasUnsavedInput={form.formState.isDirty}
      footer={<SubmitFooter label={common('continue')} action={lookup} onPress={submitCode} />}>
      <FormTextField
        control={form.control}
        name="code"
        label={t('code')}
        autoCapitalize="characters"
        autoCorrect={false}
        style={{ writingDirection: 'ltr' }}
        onSubmitEditing={() => void submitCode()}
      />
      <ScanButton paths={VOUCHER_PATHS} onScan={handleScan} />
    </StepScreen>
  );
}

import type { Branch } from '@qamariya/contracts/branches';
import {
  CASH_OPERATION_NAMES,
  cashDeskEndpoints,
  type PayableVoucher,
  PAYEE_ID_TYPES,
  payeeIdSchema,
} from '@qamariya/contracts/cash-desk';
import { isolateText } from '@qamariya/contracts/language';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBranchMessages } from '~/entity/branch';
import { usePayment } from '~/entity/payment';
import { FormField, FormTextField, SelectField, useZodForm } from '~/shared/form';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import {
  Amount,
  Card,
  DetailRow,
  Divider,
  type StepPosition,
  StepScreen,
  Text,
  useCommonMessages,
} from '~/shared/ui';
import { TELLER_RECEIPT_PATH, usePayeeIdLabels } from '~/widget/cash-desk';

import { useMessages } from '../model/messages';

interface PayeeStepProps {
  position: StepPosition;
  branch: Branch;
  voucher: PayableVoucher;
}

export function PayeeStep({ position, branch, voucher }: PayeeStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const branchMessages = useBranchMessages();
  const getIdLabel = usePayeeIdLabels();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const form = useZodForm(payeeIdSchema, { idType: 'national_id', idNumber: '' });
  const payout = usePayment(cashDeskEndpoints.payVoucher);
  const amount = formatMoney(voucher.amount, voucher.currency);
  const idTypeOptions = PAYEE_ID_TYPES.map((value) => ({ value, label: getIdLabel(value) }));

  const submitPayout = form.handleSubmit((payeeId) =>
    payout.mutate({
      body: { ...payeeId, code: voucher.code, branchId: branch.id },
      description: t('payoutDescription', {
        amount,
        name: isolateText(voucher.payeeName, language),
      }),
      confirmLabel: t('pay', { amount }),
      requiresPin: false,
      receiptPath: TELLER_RECEIPT_PATH,
    })
  );

  return (
    <StepScreen
      position={position}
      question={t('idQuestion')}
      hint={t('handOverHint')}
      footer={<SubmitFooter label={t('pay', { amount })} action={payout} onPress={submitPayout} />}>
      <Card tone="amber">
        <View>
          <Text variant="caption" weight="semibold" tone="amber">
            {t('payeeHint')}
          </Text>
          <Text variant="heading">{voucher.payeeName}</Text>
        </View>
        <Divider />
        <DetailRow label={t('type')}>{CASH_OPERATION_NAMES[voucher.type][language]}</DetailRow>
        {voucher.senderName ? (
          <DetailRow label={t('sender')}>{voucher.senderName}</DetailRow>
        ) : null}
        <DetailRow label={branchMessages('branch')}>{branch.name[language]}</DetailRow>
        <DetailRow label={common('amount')} emphasized>
          <Amount amount={voucher.amount} currency={voucher.currency} variant="heading" />
        </DetailRow>
      </Card>
      <FormField control={form.control} name="idType">
        {(field) => <SelectField {...field} label={t('idType')} options={idTypeOptions} />}
      </FormField>
      <FormTextField
        control={form.control}
        name="idNumber"
        label={t('idNumber')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        style={{ writingDirection: 'ltr' }}
      />
    </StepScreen>
  );
}

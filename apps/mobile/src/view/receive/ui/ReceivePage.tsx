import type { EndpointReply } from '@qamariya/contracts/http';
import { remittanceEndpoints } from '@qamariya/contracts/remittances';
import { router, useLocalSearchParams } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { usePayment } from '~/entity/payment';
import { useRemittanceLabels, WaitingList } from '~/entity/remittance';
import { QrScannerSheet } from '~/shared/camera';
import { FormTextField, useZodForm } from '~/shared/form';
import { SubmitFooter } from '~/shared/query';
import { ChipGroup, FieldFrame, IconButton, Screen, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { VoucherScreen } from './VoucherScreen';

const { receive } = remittanceEndpoints;
const PAYOUTS = ['wallet', 'cash'] as const;

/** A scanned QR code opens this route with its `code` parameter. */
export function ReceivePage(): ReactNode {
  const t = useMessages();
  const getLabel = useRemittanceLabels();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const [isScanning, setIsScanning] = useState(false);
  const [cashReply, setCashReply] = useState<EndpointReply<typeof receive>>();
  const form = useZodForm(receive.body, { trackingCode: code, senderName: '', payout: 'wallet' });
  const payout = useWatch({ control: form.control, name: 'payout' });
  const submitLabel = t(payout === 'cash' ? 'showVoucher' : 'collect');

  const collection = usePayment(receive, {
    opensReceipt: false,
    onSuccess: (reply) =>
      reply.voucher ? setCashReply(reply) : router.replace(`/remittances/${reply.id}`),
  });
  const submitClaim = form.handleSubmit((body) =>
    collection.mutate({
      body,
      requiresPin: false,
      description: t('title'),
      confirmLabel: submitLabel,
      receiptPath: '/remittances/:id',
    })
  );

  function fillCode(trackingCode: string): void {
    form.setValue('trackingCode', trackingCode, { shouldValidate: true });
    form.setFocus('senderName');
  }

  if (cashReply?.voucher) return <VoucherScreen {...cashReply} voucher={cashReply.voucher} />;
  return (
    <Screen
      title={t('title')}
      hasUnsavedInput={form.formState.isDirty}
      footer={<SubmitFooter label={submitLabel} action={collection} onPress={submitClaim} />}>
      <Text role="heading" variant="title">
        {t('question')}
      </Text>
      <FormTextField
        control={form.control}
        name="trackingCode"
        label={getLabel('trackingCode')}
        hint={t('codeHint')}
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoCorrect={false}
        style={{ writingDirection: 'ltr' }}
        trailing={
          <IconButton
            icon={ScanLine}
            size={24}
            label={t('scan')}
            tone="brand"
            background="none"
            onPress={() => setIsScanning(true)}
          />
        }
      />
      <FormTextField
        control={form.control}
        name="senderName"
        label={getLabel('senderName')}
        hint={t('nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={code !== ''}
      />
      <FieldFrame label={t('payout')}>
        <ChipGroup
          label={t('payout')}
          options={PAYOUTS.map((value) => ({ value, label: t(value) }))}
          value={payout}
          onChange={(newPayout) => form.setValue('payout', newPayout)}
        />
      </FieldFrame>
      <WaitingList showsError onSelect={fillCode} />
      {isScanning && (
        <QrScannerSheet
          paths={['/receive']}
          onScan={({ params }) => fillCode(params.code ?? '')}
          onClose={() => setIsScanning(false)}
        />
      )}
    </Screen>
  );
}

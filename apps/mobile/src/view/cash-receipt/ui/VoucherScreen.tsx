import { cashEndpoints, type CustomerReceipt } from '@qamariya/contracts/cash-desk';
import { isolateLtr } from '@qamariya/contracts/language';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BranchList } from '~/entity/branch';
import { cacheReceipt, PAYOUT_PATH } from '~/entity/cash-operation';
import { useEndpointMutation } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { buildQrLink, QrCode } from '~/shared/qr';
import { SubmitFooter } from '~/shared/query';
import {
  Amount,
  Banner,
  Button,
  DetailRow,
  Divider,
  requestConfirmation,
  Screen,
  Sheet,
  Text,
} from '~/shared/ui';

import { useMessages } from '../model/messages';

interface VoucherScreenProps {
  withdrawal: CustomerReceipt;
  voucher: NonNullable<CustomerReceipt['voucher']>;
}

function formatVoucherCode(code: string): string {
  return isolateLtr(code.replace(/\d{4}(?=\d)/g, '$& '));
}

export function VoucherScreen({ withdrawal, voucher }: VoucherScreenProps): ReactNode {
  const t = useMessages();
  const { formatMoney, formatRecent } = useFormatters();
  const [isBranchListOpen, setIsBranchListOpen] = useState(false);
  const cancellation = useEndpointMutation(cashEndpoints.cancelWithdrawal, {
    onSuccess: cacheReceipt,
  });
  const { id, amount, currency } = withdrawal;

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cancelQuestion'),
      message: t('cancelMessage', { amount: formatMoney(amount, currency) }),
      confirmLabel: t('cancelVoucher'),
      destructive: true,
    });
    if (isConfirmed) cancellation.mutate({ params: { id } });
  }

  return (
    <Screen
      title={t('voucher')}
      tinted
      footer={
        <>
          <Button label={t('findBranch')} icon={MapPin} onPress={() => setIsBranchListOpen(true)} />
          <SubmitFooter
            label={t('cancelVoucher')}
            variant="danger"
            action={cancellation}
            onPress={confirmCancellation}
          />
        </>
      }>
      <View className="gap-3 rounded-3xl bg-white p-5">
        <Amount
          amount={amount}
          currency={currency}
          variant="display"
          align="center"
          adjustsFontSizeToFit
        />
        <QrCode
          value={buildQrLink(PAYOUT_PATH, { code: voucher.code })}
          label={t('voucherQr')}
          size={184}
        />
        <View>
          <Text variant="caption" tone="muted" align="center">
            {t('voucherCode')}
          </Text>
          <Text variant="title" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {formatVoucherCode(voucher.code)}
          </Text>
        </View>
        <Divider />
        <DetailRow label={t('validUntil')}>{formatRecent(voucher.expiresAt)}</DetailRow>
        <Banner icon={IdCard} message={t('voucherHint')} />
      </View>
      {isBranchListOpen && (
        <Sheet title={t('branches')} onClose={() => setIsBranchListOpen(false)}>
          <BranchList />
        </Sheet>
      )}
    </Screen>
  );
}

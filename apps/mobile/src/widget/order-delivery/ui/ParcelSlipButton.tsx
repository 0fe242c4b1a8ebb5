import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import { isolateText } from '@qamariya/contracts/language';
import type { Order } from '@qamariya/contracts/orders';
import { getFirstName } from '@qamariya/contracts/text';
import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { JOB_PATH } from '~/entity/delivery';
import { useOrderMessages } from '~/entity/order';
import { printViewImage } from '~/shared/device';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { buildQrLink, QrCode } from '~/shared/qr';
import { ErrorBanner } from '~/shared/query';
import { Button, Card, DetailRow, Divider, Mark, Sheet, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** The slip outlives the job, so it shows neither the buyer's landmark nor their phone. */
function ParcelSlip({ order }: { order: Order }): ReactNode {
  const t = useMessages();
  const orderText = useOrderMessages();
  const language = useLanguage();
  const { formatList, formatMoney } = useFormatters();
  const recipient = formatList([
    isolateText(formatList([getFirstName(order.buyerName), order.address?.district]), language),

    GOVERNORATE_NAMES[order.destination][language],
  ]);

  return (
    <Card>
      <View className="flex-row items-center justify-between">
        <Text variant="title">{orderText('order', { number: order.number })}</Text>
        <Mark width={44} />
      </View>
      <QrCode value={buildQrLink(JOB_PATH, { id: order.id })} label={t('slip')} size={180} />
      <Divider />
      <DetailRow label={t('from')}>{order.shopName}</DetailRow>
      <DetailRow label={t('to')}>{recipient}</DetailRow>
      <DetailRow label={t('payment')}>
        {order.payMethod === 'cod'
          ? t('cashOnDelivery', { amount: formatMoney(order.total) })
          : orderText('wallet')}
      </DetailRow>
    </Card>
  );
}

export function ParcelSlipButton({ order }: { order: Order }): ReactNode {
  const t = useMessages();
  const [isOpen, setIsOpen] = useState(false);
  const slipView = useRef<View>(null);
  const printing = useMutation({ mutationFn: printViewImage });

  return (
    <>
      <Button
        label={t('slip')}
        icon={QrCodeIcon}
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('slip')}
          subtitle={t('slipHint')}
          onClose={() => setIsOpen(false)}
          footer={
            <>
              <ErrorBanner error={printing.error} />
              <Button
                label={t('print')}
                icon={Printer}
                loading={printing.isPending}
                onPress={() => slipView.current && printing.mutate(slipView.current)}
              />
            </>
          }>
          <View ref={slipView} collapsable={false} className="bg-white">
            <ParcelSlip order={order} />
          </View>
        </Sheet>
      )}
    </>
  );
}

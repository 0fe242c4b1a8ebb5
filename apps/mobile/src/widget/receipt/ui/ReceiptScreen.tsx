import { stripDirectionMarks } from '@qamariya/contracts/text';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ImageIcon from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share-2';
import TypeIcon from 'lucide-react-native/icons/type';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Receipt } from '~/entity/payment';
import { shareText, shareViewImage } from '~/shared/device';
import { useFormatters } from '~/shared/i18n';
import { goBack } from '~/shared/lib';
import { ErrorBanner } from '~/shared/query';
import { Button, ListRow, Screen, Sheet, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { ReceiptCard } from './ReceiptCard';

interface ReceiptScreenProps {
  receipt: Receipt;
  /** Shown above the rows and included in the shared image, such as a QR code. */
  highlight?: ReactNode;
  /** The text form of `highlight`. */
  highlightText?: string;
  /** The route that starts the same payment again. */
  repeatPath?: string;
  /** Stays visible above the share button and is never shared. */
  notice?: ReactNode;
  /** A button that takes precedence over sharing. */
  mainAction?: ReactNode;
  /** A text button beside Done. The repeat button then moves below the receipt. */
  secondaryAction?: ReactNode;
  /** Shown below the receipt and never shared. */
  children?: ReactNode;
}

/** The result of a payment, and its detail view in Activity. */
export function ReceiptScreen({
  receipt,
  highlight,
  highlightText,
  repeatPath,
  notice,
  mainAction,
  secondaryAction,
  children,
}: ReceiptScreenProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { formatMoney } = useFormatters();
  const capturedView = useRef<View>(null);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);

  function formatAsText(): string {
    const rows = receipt.rows.filter((row) => row.value).map((row) => `${row.label}: ${row.value}`);
    const lines = [
      common('appName'),
      receipt.title,
      formatMoney(receipt.amount, receipt.currency),
      highlightText,
      ...rows,
    ];
    return stripDirectionMarks(lines.filter(Boolean).join('\n'));
  }

  const sharing = useMutation({
    async mutationFn(format: 'image' | 'text') {
      setIsShareSheetOpen(false);
      if (format === 'text') await shareText(formatAsText());
      else if (capturedView.current)
        await shareViewImage(capturedView.current, 'qamariya-receipt.png');
    },
  });

  const repeatButton = repeatPath !== undefined && (
    <Button
      label={t('repeat')}
      icon={RotateCw}
      variant="text"
      compact
      onPress={() => router.replace(repeatPath)}
    />
  );
  const footerAction = secondaryAction || repeatButton;

  return (
    <Screen
      tinted
      footer={
        <>
          {notice}
          <ErrorBanner error={sharing.error} />
          {mainAction}
          <Button
            label={t('share')}
            variant={mainAction ? 'text' : 'primary'}
            icon={Share}
            loading={sharing.isPending}
            onPress={() => setIsShareSheetOpen(true)}
          />
          <View className="-mb-2 flex-row items-center">
            {footerAction ? <View className="flex-1">{footerAction}</View> : null}
            <View className="flex-1">
              <Button label={common('done')} variant="text" compact onPress={goBack} />
            </View>
          </View>
        </>
      }>
      <View className="-mx-5">
        <View ref={capturedView} collapsable={false} className="bg-brand-50 px-5 pb-3 pt-7">
          <ReceiptCard receipt={receipt} highlight={highlight} />
        </View>
      </View>
      {children}
      {secondaryAction ? repeatButton : null}
      {isShareSheetOpen && (
        <Sheet title={t('share')} onClose={() => setIsShareSheetOpen(false)}>
          <View>
            <ListRow
              icon={ImageIcon}
              tone="brand"
              title={t('asImage')}
              onPress={() => sharing.mutate('image')}
            />
            <ListRow
              icon={TypeIcon}
              tone="brand"
              title={t('asText')}
              onPress={() => sharing.mutate('text')}
            />
          </View>
        </Sheet>
      )}
    </Screen>
  );
}

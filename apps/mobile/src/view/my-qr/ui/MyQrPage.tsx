import { isolateText } from '@qamariya/contracts/language';
import { formatPhone, maskName } from '@qamariya/contracts/text';
import Share from 'lucide-react-native/icons/share-2';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { shareViewImage } from '~/shared/device';
import { defineMessages, useLanguage } from '~/shared/i18n';
import { buildQrLink, QrCode } from '~/shared/qr';
import { useSessionUser } from '~/shared/session';
import { Button, Mark, Screen, Text } from '~/shared/ui';

const useMessages = defineMessages({
  title: { en: 'My QR', ar: 'رمز QR لمحفظتي' },
  hint: {
    en: 'Any subscriber can scan this to transfer money to you.',
    ar: 'اعرضه على أي مشترك ليمسحه بالكاميرا ويحوّل إليك.',
  },
  share: { en: 'Share', ar: 'مشاركة' },
});

export function MyQrPage(): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const user = useSessionUser();
  const card = useRef<View>(null);
  if (!user) return null;

  return (
    <Screen
      title={t('title')}
      tinted
      footer={
        <Button
          label={t('share')}
          icon={Share}
          onPress={() => card.current && shareViewImage(card.current, 'qamariya-qr.png')}
        />
      }>
      <View className="grow justify-center gap-4">
        <View
          ref={card}
          collapsable={false}
          className="items-center gap-2 rounded-3xl bg-white p-6">
          <Mark width={64} />
          <QrCode
            value={buildQrLink('/transfer', { phone: user.phone })}
            label={t('title')}
            size={208}
          />
          <Text variant="heading">{isolateText(maskName(user.fullName), language)}</Text>
          <Text tone="muted">{formatPhone(user.phone)}</Text>
        </View>
        <Text tone="muted" align="center">
          {t('hint')}
        </Text>
      </View>
    </Screen>
  );
}

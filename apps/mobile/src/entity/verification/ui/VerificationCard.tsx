import { DOCUMENT_TYPE_NAMES, type VerificationStatus } from '@qamariya/contracts/verification';
import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters, useLanguage } from '~/shared/i18n';
import type { Tone } from '~/shared/theme';
import { Card, Icon, type IconComponent, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

const APPEARANCES: Record<VerificationStatus['stage'], { icon: IconComponent; tone: Tone }> = {
  incomplete: { icon: IdCard, tone: 'amber' },
  in_review: { icon: Hourglass, tone: 'sky' },
  item_requested: { icon: RotateCw, tone: 'amber' },
  rejected: { icon: BadgeAlert, tone: 'ruby' },
  verified: { icon: BadgeCheck, tone: 'brand' },
};

export function VerificationCard({
  status: { stage, application },
}: {
  status: VerificationStatus;
}): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const { icon, tone } = APPEARANCES[stage];
  const { documentType, documentExpiry } = application ?? {};
  const hint =
    stage === 'verified' && documentType && documentExpiry
      ? t('validUntil', {
          document: DOCUMENT_TYPE_NAMES[documentType][language],
          date: formatDate(documentExpiry, 'MMMM YYYY'),
        })
      : t(`${stage}Hint`);

  return (
    <Card tone={tone} className="flex-row items-center">
      <Icon icon={icon} size={32} tone={tone} />
      <View className="flex-1">
        <Text variant="label" tone={tone}>
          {t(stage)}
        </Text>
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      </View>
    </Card>
  );
}

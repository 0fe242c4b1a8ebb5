import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '~/shared/lib';
import { Button, Card, Screen, Text, Timeline, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

interface PendingApplicationScreenProps {
  title: string;
  /** What the applicant can do after approval. */
  finalStepLabel: string;
  /** A summary of the application. */
  children: ReactNode;
}

export function PendingApplicationScreen({
  title,
  finalStepLabel,
  children,
}: PendingApplicationScreenProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();

  return (
    <Screen title={title} footer={<Button label={common('done')} onPress={goBack} />}>
      <View className="gap-1">
        <Text role="heading" variant="title">
          {t('heading')}
        </Text>
        <Text tone="muted">{t('hint')}</Text>
      </View>
      <Card className="py-2">{children}</Card>
      <Timeline
        steps={[
          { label: t('applied'), state: 'done' },
          { label: t('inReview'), state: 'current' },
          { label: finalStepLabel, state: 'upcoming' },
        ]}
      />
    </Screen>
  );
}

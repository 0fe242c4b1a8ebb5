import type { DeletionBlocker, DeletionRequest } from '@qamariya/contracts/privacy';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters } from '~/shared/i18n';
import { Banner, Card, Icon, Section, Timeline, type TimelineStep, Touchable } from '~/shared/ui';

import { useMessages } from '../model/messages';

function RequestProgress({
  request: { requestedAt, decidedAt },
}: {
  request: DeletionRequest;
}): ReactNode {
  const t = useMessages();
  const { formatRecent } = useFormatters();
  const steps: TimelineStep[] = [
    { label: t('requested'), state: 'done', time: formatRecent(requestedAt) },
    decidedAt
      ? { label: t('approved'), state: 'done', time: formatRecent(decidedAt) }
      : { label: t('reviewing'), state: 'current' },
    { label: t('closing'), note: t('closingNote'), state: decidedAt ? 'current' : 'upcoming' },
  ];
  return (
    <Card>
      <Timeline steps={steps} />
    </Card>
  );
}

export function DeletionStatus({
  request,
  blockers,
}: {
  request: DeletionRequest | null;
  blockers: DeletionBlocker[];
}): ReactNode {
  const t = useMessages();
  return (
    <>
      {request?.status === 'open' && <RequestProgress request={request} />}
      {request?.status === 'rejected' && (
        <Banner tone="ruby" title={t('rejected')} message={request.reason ?? ''} />
      )}
      {blockers.length === 0 ? (
        <Banner tone="brand" icon={CircleCheck} message={t('noBlockers')} />
      ) : (
        <Section title={t('blockers')}>
          <View className="gap-2 pt-1">
            {blockers.map(({ text, path }) => (
              <Touchable
                key={text + path}
                className="min-h-11 justify-center"
                onPress={() => router.push(path)}>
                <Banner
                  tone="amber"
                  icon={CircleAlert}
                  message={text}
                  trailing={<Icon icon={ChevronRight} size={24} tone="amber" mirrored />}
                />
              </Touchable>
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

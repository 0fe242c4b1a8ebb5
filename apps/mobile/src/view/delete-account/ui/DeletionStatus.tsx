import type { DeletionBlocker, DeletionRequest } from '@qamariya/contracts/privacy';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { useFormatters } from '~/shared/i18n';
import {
  Banner,
  Card,
  Icon,
  Section,
  Text,
  Timeline,
  type TimelineStep,
  Touchable,
} from '~/shared/ui';

import { useMessages } from '../model/messages';
import { Consequences } from './Consequences';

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
      <Consequences />
      {blockers.length === 0 ? (
        <Banner tone="brand" icon={CircleCheck} message={t('noBlockers')} />
      ) : (
        <Section title={t('blockers')}>
          {request?.status !== 'open' && (
            <Text variant="small" tone="muted">
              {t('blockersHint')}
            </Text>
          )}
          {blockers.map(({ text, path }) => (
            <Touchable
              key={text + path}
              className="min-h-12 flex-row items-center gap-3 border-b border-ink-100 py-2.5"
              onPress={() => router.push(path)}>
              <Icon icon={CircleAlert} size={20} tone="amber" />
              <Text variant="small" weight="semibold" className="flex-1">
                {text}
              </Text>
              <Icon icon={ChevronRight} size={20} tone="muted" mirrored />
            </Touchable>
          ))}
        </Section>
      )}
    </>
  );
}

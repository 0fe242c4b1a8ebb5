import type { EndpointReply } from '@qamariya/contracts/http';
import { PRIVACY_NOTICE } from '@qamariya/contracts/identity';
import { privacyEndpoints } from '@qamariya/contracts/privacy';
import { verificationEndpoints } from '@qamariya/contracts/verification';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import ImageIcon from 'lucide-react-native/icons/image';
import Smartphone from 'lucide-react-native/icons/smartphone';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { VerificationCard } from '~/entity/verification';
import { useEndpointQuery } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { OfflineBanner } from '~/shared/query';
import { useSessionUser } from '~/shared/session';
import { ListRow, Screen, Section, SkeletonRows, Touchable } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { DownloadRow } from './DownloadRow';
import { RecoveryAlert } from './RecoveryAlert';

/** The rows stay usable without `summary`, which only supplies their subtitles. */
function HeldData({
  summary,
}: {
  summary?: EndpointReply<typeof privacyEndpoints.getSummary>;
}): ReactNode {
  const t = useMessages();
  const { formatRecent } = useFormatters();
  const filesHint =
    summary &&
    t('fileCount', {
      count: summary.videoCount,
      photos: t('photoCount', { count: summary.photoCount }),
    });
  const devicesHint = summary && t('deviceCount', { count: summary.deviceCount });
  const viewsHint = summary?.lastViewedAt
    ? t('lastView', { time: formatRecent(summary.lastViewedAt) })
    : summary && t('noViews');

  return (
    <Section title={t('held')}>
      <ListRow
        icon={UserRound}
        title={t('details')}
        subtitle={t('detailsHint')}
        onPress={() => router.push('/my-data/details')}
      />
      <ListRow
        icon={ImageIcon}
        title={t('files')}
        subtitle={filesHint}
        onPress={() => router.push('/my-data/files')}
      />
      <ListRow
        icon={Smartphone}
        title={t('devices')}
        subtitle={devicesHint}
        onPress={() => router.push('/my-data/devices')}
      />
      <ListRow
        icon={Eye}
        title={t('views')}
        subtitle={viewsHint}
        onPress={() => router.push('/my-data/views')}
      />
    </Section>
  );
}

export function MyDataPage(): ReactNode {
  const t = useMessages();
  const isNoticeAccepted = (useSessionUser()?.noticeVersion ?? 0) >= PRIVACY_NOTICE.version;
  const status = useEndpointQuery(verificationEndpoints.getStatus, {});
  const summary = useEndpointQuery(privacyEndpoints.getSummary, {});

  return (
    <Screen title={t('title')}>
      <OfflineBanner />
      <RecoveryAlert />
      {status.isLoading && <SkeletonRows count={1} />}
      {status.data && (
        <Touchable onPress={() => router.push('/verification')}>
          <VerificationCard status={status.data} />
        </Touchable>
      )}
      <HeldData summary={summary.data} />
      <Section title={t('choices')}>
        <ListRow
          icon={ToggleRight}
          tone="sky"
          title={t('consents')}
          subtitle={t(isNoticeAccepted ? 'consentsHint' : 'noticePending')}
          onPress={() => router.push('/my-data/consents')}
        />
        <DownloadRow />
        <ListRow
          icon={Trash}
          tone="ruby"
          title={t('deletion')}
          subtitle={t('deletionHint')}
          onPress={() => router.push('/delete-account')}
        />
      </Section>
    </Screen>
  );
}

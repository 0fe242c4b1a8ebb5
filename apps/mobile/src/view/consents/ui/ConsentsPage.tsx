import {
  consentEndpoints,
  identityEndpoints,
  PRIVACY_NOTICE,
  type User,
} from '@qamariya/contracts/identity';
import { router } from 'expo-router';
import Bug from 'lucide-react-native/icons/bug';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEndpointList, useEndpointMutation, useIsOnline } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { ErrorBanner, PagedList } from '~/shared/query';
import { updateSessionUser, useSessionUser } from '~/shared/session';
import { Badge, EmptyState, ListRow, Screen, SwitchRow, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

const SWITCHES = [
  { name: 'crashReports', icon: Bug },
  { name: 'adMeasurement', icon: Megaphone },
] as const;

function CurrentConsents({ user }: { user: User }): ReactNode {
  const t = useMessages();
  const isOnline = useIsOnline();
  const update = useEndpointMutation(identityEndpoints.updateProfile, {
    onSuccess: updateSessionUser,
  });
  const isNoticeAccepted = user.noticeVersion >= PRIVACY_NOTICE.version;

  return (
    <View>
      <ListRow
        icon={ShieldCheck}
        tone={isNoticeAccepted ? 'ink' : 'amber'}
        title={t('privacyNotice')}
        subtitle={t(isNoticeAccepted ? 'noticeAccepted' : 'noticePending', {
          version: user.noticeVersion,
        })}
        onPress={() => router.push('/privacy-notice')}
      />
      {SWITCHES.map(({ name, icon }) => (
        <SwitchRow
          key={name}
          icon={icon}
          label={t(name)}
          description={t(`${name}Hint`)}
          value={user[name]}
          disabled={!isOnline || update.isPending}
          onChange={(isGranted) => update.mutate({ body: { [name]: isGranted } })}
        />
      ))}
      <ErrorBanner error={update.error} />
      <Text role="heading" variant="label" className="mt-4">
        {t('consentHistory')}
      </Text>
    </View>
  );
}

export function ConsentsPage(): ReactNode {
  const t = useMessages();
  const { formatRecent } = useFormatters();
  const user = useSessionUser();
  const records = useEndpointList(consentEndpoints.list, {});

  return (
    <Screen title={t('consents')} scroll={false}>
      <PagedList
        query={records}
        getKey={(record) => record.id}
        header={user && <CurrentConsents user={user} />}
        empty={<EmptyState title={t('noConsents')} />}
        renderItem={({ kind, isGranted, createdAt }) => (
          <ListRow
            title={t(kind)}
            subtitle={formatRecent(createdAt)}
            trailing={
              <Badge
                label={t(isGranted ? 'granted' : 'withdrawn')}
                tone={isGranted ? 'brand' : 'ink'}
              />
            }
          />
        )}
      />
    </Screen>
  );
}

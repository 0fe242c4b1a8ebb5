import { noticeEndpoints, OPTIONAL_NOTICE_KINDS } from '@qamariya/contracts/notices';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NOTICE_APPEARANCE } from '~/entity/notice';
import { setEndpointData, useEndpointMutation, useEndpointQuery } from '~/shared/api';
import { ErrorBanner, QueryView } from '~/shared/query';
import { Screen, SwitchRow, Text } from '~/shared/ui';

import { useKindDescriptions, useKindLabels, useMessages } from '../model/messages';

export function NoticeSettingsPage(): ReactNode {
  const t = useMessages();
  const getLabel = useKindLabels();
  const getDescription = useKindDescriptions();
  const preferences = useEndpointQuery(noticeEndpoints.getPreferences, {});
  const update = useEndpointMutation(noticeEndpoints.updatePreference, {
    onSuccess: (reply) => setEndpointData(noticeEndpoints.getPreferences, {}, reply),
  });
  // A switch moves at once, and moves back if the request fails.
  const pendingChange = update.isPending ? update.variables.body : undefined;

  return (
    <Screen title={t('settings')} footer={update.isError && <ErrorBanner error={update.error} />}>
      <Text tone="muted">{t('settingsHint')}</Text>
      <QueryView query={preferences}>
        {({ mutedKinds }) => (
          <View>
            {OPTIONAL_NOTICE_KINDS.map((kind) => (
              <SwitchRow
                key={kind}
                icon={NOTICE_APPEARANCE[kind].icon}
                label={getLabel(kind)}
                description={getDescription(kind)}
                value={
                  pendingChange?.kind === kind ? !pendingChange.muted : !mutedKinds.includes(kind)
                }
                onChange={(isOn) => update.mutate({ body: { kind, muted: !isOn } })}
              />
            ))}
            <SwitchRow
              icon={NOTICE_APPEARANCE.security.icon}
              label={getLabel('security')}
              description={getDescription('security')}
              value
              disabled
              onChange={() => undefined}
            />
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

import { settingsEndpoints } from '@qamariya/contracts/settings';
import { MINUTE_MS } from '@qamariya/contracts/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEndpointQuery } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import { Card, ListRow, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { SETUP_LINKS } from '../model/setupSteps';

/** Lists the open setup steps. Renders nothing once all are complete. */
export function SetupChecklist(): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { data } = useEndpointQuery(
    settingsEndpoints.getSetup,
    {},
    { getPollInterval: () => 5 * MINUTE_MS }
  );
  const links = data?.openSteps.map((step) => SETUP_LINKS[step]) ?? [];
  if (links.length === 0) return null;

  return (
    <Card tone="amber">
      <Text role="heading" variant="label" tone="amber">
        {t('setup')}
      </Text>
      <View className="-my-2">
        {links.map(({ path, title, hint }) => (
          <ListRow
            key={path}
            title={title[language]}
            subtitle={hint[language]}
            onPress={() => router.push(path)}
          />
        ))}
      </View>
    </Card>
  );
}

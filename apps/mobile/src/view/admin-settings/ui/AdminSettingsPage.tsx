import {
  SETTING_DEFINITIONS,
  SETTING_GROUPS,
  SETTING_KEYS,
  type Settings,
  settingsEndpoints,
} from '@qamariya/contracts/settings';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEndpointQuery } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import { useIsWide } from '~/shared/lib';
import { QueryView } from '~/shared/query';
import { BACKGROUND_CLASSES } from '~/shared/theme';
import { AdminScreen, Card, Icon, Text, Touchable } from '~/shared/ui';

import { EDITOR_LINKS } from '../model/editors';
import { useGroupLabels, useMessages } from '../model/messages';
import { SettingRow } from './SettingRow';

function EditorLinks(): ReactNode {
  const language = useLanguage();
  const widthClassName = useIsWide() ? 'basis-[22%]' : 'basis-[45%]';
  return (
    <View className="flex-row flex-wrap gap-2">
      {EDITOR_LINKS.map(({ name, icon, tone, title }) => (
        <Touchable
          key={name}
          onPress={() => router.push(`/admin/settings/${name}`)}
          className={clsx(
            'min-h-14 grow flex-row items-center gap-2.5 rounded-2xl px-3 py-1',
            widthClassName,
            BACKGROUND_CLASSES[tone]
          )}>
          <Icon icon={icon} size={20} tone={tone} />
          <Text variant="small" weight="semibold" className="flex-1">
            {title[language]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

function SettingGroups({ settings }: { settings: Settings }): ReactNode {
  const getGroupLabel = useGroupLabels();
  const widthClassName = useIsWide() ? 'grow basis-[45%]' : 'w-full';
  return (
    <View className="flex-row flex-wrap gap-3">
      {SETTING_GROUPS.map((group) => (
        <Card key={group} className={widthClassName}>
          <Text role="heading" variant="label">
            {getGroupLabel(group)}
          </Text>
          <View className="-my-2">
            {SETTING_KEYS.filter((key) => SETTING_DEFINITIONS[key].group === group).map((key) => (
              <SettingRow key={key} settingKey={key} value={settings[key]} />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}

export function AdminSettingsPage(): ReactNode {
  const t = useMessages();
  const settingsQuery = useEndpointQuery(settingsEndpoints.get, {});
  return (
    <AdminScreen title={t('title')} onRefresh={settingsQuery.refetch}>
      <EditorLinks />
      <QueryView query={settingsQuery}>
        {(settings) => <SettingGroups settings={settings} />}
      </QueryView>
    </AdminScreen>
  );
}

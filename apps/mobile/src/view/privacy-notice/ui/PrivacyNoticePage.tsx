import { identityEndpoints, PRIVACY_NOTICE } from '@qamariya/contracts/identity';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEndpointMutation } from '~/shared/api';
import { defineMessages, useFormatters, useLanguage } from '~/shared/i18n';
import { SubmitFooter } from '~/shared/query';
import { updateSessionUser, useSessionUser } from '~/shared/session';
import { Badge, Button, IconBadge, Screen, Text } from '~/shared/ui';

import { NOTICE_SECTIONS } from '../model/sections';

const useMessages = defineMessages({
  title: { en: 'Privacy notice', ar: 'إشعار الخصوصية' },
  version: {
    en: 'Version {{version}}, in effect since {{date}}',
    ar: 'الإصدار {{version}}، سارٍ منذ {{date}}',
  },
  accept: { en: 'I accept', ar: 'أوافق' },
  accepted: { en: 'Accepted', ar: 'وافقت عليه' },
  contact: { en: 'Questions? Contact us', ar: 'لديك سؤال؟ تواصل معنا' },
});

export function PrivacyNoticePage(): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const user = useSessionUser();
  const acceptance = useEndpointMutation(identityEndpoints.updateProfile, {
    onSuccess: updateSessionUser,
  });
  const { version, date } = PRIVACY_NOTICE;
  const isAccepted = (user?.noticeVersion ?? 0) >= version;

  return (
    <Screen
      title={t('title')}
      footer={
        user &&
        !isAccepted && (
          <SubmitFooter
            label={t('accept')}
            action={acceptance}
            onPress={() => acceptance.mutate({ body: { noticeVersion: version } })}
          />
        )
      }>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="small" tone="muted">
          {t('version', { version, date: formatDate(date) })}
        </Text>
        {isAccepted && <Badge label={t('accepted')} tone="brand" />}
      </View>
      {NOTICE_SECTIONS.map(({ icon, title, paragraphs }) => (
        <View key={title.en} className="gap-2">
          <View className="flex-row items-center gap-3">
            <IconBadge icon={icon} tone="brand" />
            <Text role="heading" variant="label" className="flex-1">
              {title[language]}
            </Text>
          </View>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph.en} tone="muted">
              {paragraph[language]}
            </Text>
          ))}
        </View>
      ))}
      <Button label={t('contact')} variant="secondary" onPress={() => router.push('/help')} />
    </Screen>
  );
}

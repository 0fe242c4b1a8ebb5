import { formatPhone } from '@qamariya/contracts/text';
import { verificationEndpoints } from '@qamariya/contracts/verification';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ApplicationDetails } from '~/entity/verification';
import { useEndpointQuery } from '~/shared/api';
import { useCountries } from '~/shared/form';
import { useFormatters } from '~/shared/i18n';
import { QueryView } from '~/shared/query';
import { useSessionUser } from '~/shared/session';
import { Banner, Button, DetailRow, Screen, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function PersonalDetailsPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { formatDate } = useFormatters();
  const user = useSessionUser();
  const status = useEndpointQuery(verificationEndpoints.getStatus, {});
  // Prefetches for `ApplicationDetails`.
  useCountries();
  if (!user) return null;

  return (
    <Screen
      title={t('details')}
      footer={
        <Button
          label={t('correct')}
          variant="secondary"
          onPress={() => router.push('/verification')}
        />
      }>
      <QueryView query={status}>
        {({ application }) => (
          <ApplicationDetails application={{ ...application, ...user }}>
            <DetailRow label={common('phone')}>{formatPhone(user.phone)}</DetailRow>
            <DetailRow label={t('joined')}>{formatDate(user.createdAt, 'D MMMM YYYY')}</DetailRow>
          </ApplicationDetails>
        )}
      </QueryView>
      <Banner message={t('otherRecords')} />
    </Screen>
  );
}

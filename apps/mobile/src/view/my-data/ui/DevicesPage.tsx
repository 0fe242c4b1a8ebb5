import { type Device, deviceEndpoints } from '@qamariya/contracts/identity';
import { isolateLtr } from '@qamariya/contracts/language';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { useEndpointList, useEndpointMutation } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { ErrorBanner, PagedList } from '~/shared/query';
import { Badge, Banner, Button, ListRow, requestConfirmation, Screen } from '~/shared/ui';

import { useMessages } from '../model/messages';

function DeviceRow({ device }: { device: Device }): ReactNode {
  const t = useMessages();
  const { formatList, formatRecent } = useFormatters();
  const signOut = useEndpointMutation(deviceEndpoints.signOut);
  const { id, model, system, appVersion, lastSignInAt, isCurrent, isSignedIn } = device;
  const name = model || system || t('unknownDevice');
  const software = formatList([
    model && isolateLtr(system),
    appVersion && t('appVersion', { version: appVersion }),
  ]);

  async function confirmSignOut(): Promise<void> {
    const question = {
      title: t('signOutQuestion', { device: name }),
      message: t('signOutMessage'),
      confirmLabel: t('signOut'),
      destructive: true,
    };
    if (await requestConfirmation(question)) signOut.mutate({ params: { id } });
  }

  function renderStatus(): ReactNode {
    if (isCurrent) return <Badge label={t('thisDevice')} tone="brand" />;
    if (!isSignedIn) return <Badge label={t('signedOut')} tone="ink" />;
    return (
      <Button
        label={t('signOut')}
        variant="danger"
        compact
        loading={signOut.isPending}
        onPress={confirmSignOut}
      />
    );
  }

  return (
    <>
      <ListRow
        icon={Smartphone}
        tone={isCurrent ? 'brand' : 'ink'}
        title={name}
        subtitle={`${software}\n${t('lastSignIn', { time: formatRecent(lastSignInAt) })}`.trim()}
        trailing={renderStatus()}
      />
      <ErrorBanner error={signOut.error} />
    </>
  );
}

export function DevicesPage(): ReactNode {
  const t = useMessages();
  const devices = useEndpointList(deviceEndpoints.list, {});
  return (
    <Screen title={t('devices')} scroll={false}>
      <PagedList
        query={devices}
        getKey={(device) => device.id}
        header={<Banner message={t('devicesNote')} />}
        empty={null}
        renderItem={(device) => <DeviceRow device={device} />}
      />
    </Screen>
  );
}

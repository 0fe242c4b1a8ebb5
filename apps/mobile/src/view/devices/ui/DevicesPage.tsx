import { type Device, deviceEndpoints } from '@qamariya/contracts/identity';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';

import { DeviceRow } from '~/entity/user';
import { useEndpointList, useEndpointMutation } from '~/shared/api';
import { ErrorBanner, PagedList } from '~/shared/query';
import { Banner, IconButton, requestConfirmation, Screen } from '~/shared/ui';

import { useMessages } from '../model/messages';

function OwnDeviceRow({ device }: { device: Device }): ReactNode {
  const t = useMessages();
  const signOut = useEndpointMutation(deviceEndpoints.signOut);

  async function confirmSignOut(deviceName: string): Promise<void> {
    const question = {
      title: t('signOutQuestion', { device: deviceName }),
      message: t('signOutMessage'),
      confirmLabel: t('signOut'),
      destructive: true,
    };
    if (await requestConfirmation(question)) signOut.mutate({ params: { id: device.id } });
  }

  return (
    <>
      <DeviceRow
        device={device}
        renderAction={(deviceName) => (
          <IconButton
            icon={LogOut}
            label={t('signOut')}
            tone="ruby"
            background="ruby"
            mirrored
            disabled={signOut.isPending}
            onPress={() => confirmSignOut(deviceName)}
          />
        )}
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
        renderItem={(device) => <OwnDeviceRow device={device} />}
      />
    </Screen>
  );
}

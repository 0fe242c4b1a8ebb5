import type { Device } from '@qamariya/contracts/identity';
import { isolateLtr } from '@qamariya/contracts/language';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { defineMessages, useFormatters } from '~/shared/i18n';
import { Badge, ListRow } from '~/shared/ui';

const useMessages = defineMessages({
  unknownDevice: { en: 'Unknown device', ar: 'جهاز غير معروف' },
  appVersion: { en: 'version {{version}}', ar: 'الإصدار {{version}}' },
  lastSignIn: { en: 'Signed in: {{time}}', ar: 'آخر دخول: {{time}}' },
  thisDevice: { en: 'This device', ar: 'هذا الجهاز' },
  signedOut: { en: 'Signed out', ar: 'خارج الحساب' },
});

interface DeviceRowProps {
  device: Device;
  /** Renders the control of a signed-in device other than the current one. */
  renderAction?: (deviceName: string) => ReactNode;
}

export function DeviceRow({ device, renderAction }: DeviceRowProps): ReactNode {
  const t = useMessages();
  const { formatList, formatRecent } = useFormatters();
  const { model, system, appVersion, lastSignInAt, isCurrent, isSignedIn } = device;
  const name = model || system || t('unknownDevice');
  const software = formatList([
    model && isolateLtr(system),
    appVersion && t('appVersion', { version: appVersion }),
  ]);

  function renderStatus(): ReactNode {
    if (isCurrent) return <Badge label={t('thisDevice')} tone="brand" />;
    if (!isSignedIn) return <Badge label={t('signedOut')} tone="ink" />;
    return renderAction?.(name);
  }

  return (
    <ListRow
      icon={Smartphone}
      tone={isCurrent ? 'brand' : 'ink'}
      title={name}
      subtitle={`${software}\n${t('lastSignIn', { time: formatRecent(lastSignInAt) })}`.trim()}
      trailing={renderStatus()}
    />
  );
}

import type { Role } from '@qamariya/contracts/http';
import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { ListRow, Section } from '~/shared/ui';

import { useMessages } from '../model/messages';

const JOINABLE_AREAS = [
  { role: 'trader', path: '/shop', icon: Store, tone: 'amber' },
  { role: 'courier', path: '/courier', icon: Bike, tone: 'sky' },
  { role: 'advertiser', path: '/ads', icon: Megaphone, tone: 'amber' },
] as const;

export function RoleAreas({ roles }: { roles: readonly Role[] }): ReactNode {
  const t = useMessages();
  return (
    <Section title={t('work')}>
      {roles.includes('operator') && (
        <ListRow
          icon={LayoutDashboard}
          tone="brand"
          title={t('operator')}
          onPress={() => router.push('/admin')}
        />
      )}
      {JOINABLE_AREAS.map(({ role, path, icon, tone }) => (
        <ListRow
          key={role}
          icon={icon}
          tone={tone}
          title={t(role)}
          subtitle={roles.includes(role) ? undefined : t(`${role}Invitation`)}
          onPress={() => router.push(path)}
        />
      ))}
    </Section>
  );
}

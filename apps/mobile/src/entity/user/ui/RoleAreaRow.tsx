import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { ListRow } from '~/shared/ui';

import { useRoleAreaLabels } from '../model/messages';

const ROLE_AREAS = {
  operator: { path: '/admin', icon: LayoutDashboard, tone: 'brand' },
  trader: { path: '/shop', icon: Store, tone: 'amber' },
  courier: { path: '/courier', icon: Bike, tone: 'sky' },
  advertiser: { path: '/ads', icon: Megaphone, tone: 'amber' },
} as const;

interface RoleAreaRowProps {
  area: keyof typeof ROLE_AREAS;
  subtitle?: string;
}

/** Opens the screens of a role. */
export function RoleAreaRow({ area, subtitle }: RoleAreaRowProps): ReactNode {
  const getAreaLabel = useRoleAreaLabels();
  const { path, icon, tone } = ROLE_AREAS[area];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={getAreaLabel(area)}
      subtitle={subtitle}
      onPress={() => router.push(path)}
    />
  );
}

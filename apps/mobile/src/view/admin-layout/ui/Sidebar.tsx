import { clsx } from 'clsx';
import { router, usePathname } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { type AdminSection, useAdminSections } from '~/entity/admin-section';
import { defineMessages } from '~/shared/i18n';
import { goHome } from '~/shared/lib';
import { Icon, IconButton, Mark, Text, Touchable, useCommonMessages } from '~/shared/ui';

const useMessages = defineMessages({
  overview: { en: 'Overview', ar: 'نظرة عامة' },
  myWallet: { en: 'My wallet', ar: 'محفظتي' },
});

function SidebarLink({
  section,
  isActive,
}: {
  section: AdminSection;
  isActive: boolean;
}): ReactNode {
  const tone = isActive ? 'white' : 'mint';
  const openCount = section.summary?.openCount ?? 0;
  return (
    <Touchable
      onPress={() => router.replace(section.path)}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 rounded-xl px-3',
        isActive && 'bg-white/15'
      )}>
      <Icon icon={section.icon} size={18} tone={tone} />
      <Text variant="small" weight="semibold" tone={tone} className="flex-1">
        {section.title}
      </Text>
      {openCount > 0 && (
        <View className="min-w-5 rounded-full bg-amber-400 px-1.5">
          <Text variant="caption" weight="bold" align="center">
            {openCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function Sidebar(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const pathname = usePathname();
  const groups = useAdminSections();

  return (
    <View role="navigation" className="w-[248px] bg-brand-900">
      <View className="flex-row items-center gap-3 pb-2 pe-2 ps-6 pt-4">
        <Mark width={44} />
        <Text variant="heading" tone="white" className="flex-1">
          {common('appName')}
        </Text>
        <IconButton
          icon={Wallet}
          label={t('myWallet')}
          tone="mint"
          background="none"
          onPress={goHome}
        />
      </View>
      <ScrollView contentContainerClassName="px-3 pb-4">
        <SidebarLink
          section={{ path: '/admin', icon: LayoutDashboard, title: t('overview') }}
          isActive={pathname === '/admin'}
        />
        {groups.map(({ title, sections }) => (
          <View key={title} className="mt-1 border-t border-white/10 pt-2">
            <Text role="heading" variant="caption" tone="mint" className="px-3 opacity-80">
              {title}
            </Text>
            {sections.map((section) => (
              <SidebarLink
                key={section.path}
                section={section}
                isActive={`${pathname}/`.startsWith(`${section.path}/`)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

import { clsx } from 'clsx';
import { router, usePathname } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { type AdminSection, useAdminSections } from '~/entity/admin-section';
import { defineMessages } from '~/shared/i18n';
import { goHome } from '~/shared/lib';
import {
  Icon,
  IconButton,
  Mark,
  Text,
  Touchable,
  useCommonMessages,
  useLeaveGuard,
} from '~/shared/ui';

const OVERVIEW_PATH = '/admin';

const useMessages = defineMessages({
  overview: { en: 'Overview', ar: 'نظرة عامة' },
  myWallet: { en: 'My wallet', ar: 'محفظتي' },
});

function useSectionLink(path: string): { isActive: boolean; openSection: () => unknown } {
  const pathname = usePathname();
  const guardLeave = useLeaveGuard();
  return {
    isActive: path === OVERVIEW_PATH ? pathname === path : `${pathname}/`.startsWith(`${path}/`),
    openSection: () => guardLeave(() => router.replace(path)),
  };
}

function PinnedLink({ section }: { section: AdminSection }): ReactNode {
  const { isActive, openSection } = useSectionLink(section.path);
  const tone = isActive ? 'white' : 'mint';
  return (
    <Touchable
      onPress={openSection}
      className={clsx('flex-1 items-center gap-1 rounded-xl py-2', isActive && 'bg-white/15')}>
      <Icon icon={section.icon} size={18} tone={tone} />
      <Text variant="caption" weight="semibold" tone={tone} align="center">
        {section.title}
      </Text>
    </Touchable>
  );
}

function SidebarLink({ section }: { section: AdminSection }): ReactNode {
  const { isActive, openSection } = useSectionLink(section.path);
  const tone = isActive ? 'white' : 'mint';
  const openCount = section.summary?.openCount ?? 0;
  return (
    <Touchable
      onPress={openSection}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 rounded-xl px-3 web:min-h-8',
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
  const guardLeave = useLeaveGuard();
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
          onPress={() => guardLeave(goHome)}
        />
      </View>
      <ScrollView contentContainerClassName="px-3 pb-4">
        <SidebarLink
          section={{ path: OVERVIEW_PATH, icon: LayoutDashboard, title: t('overview') }}
        />
        {groups.slice(0, -1).map(({ title, sections }) => (
          <View key={title} className="mt-1 border-t border-white/10 pt-2">
            <Text role="heading" variant="caption" tone="mint" className="px-3 opacity-80">
              {title}
            </Text>
            {sections.map((section) => (
              <SidebarLink key={section.path} section={section} />
            ))}
          </View>
        ))}
      </ScrollView>
      {/* The last group has no queues, so it fits in one row that stays visible. */}
      <View className="flex-row border-t border-white/10 p-2">
        {groups.at(-1)?.sections.map((section) => (
          <PinnedLink key={section.path} section={section} />
        ))}
      </View>
    </View>
  );
}

import { clsx } from 'clsx';
import { router } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Bike from 'lucide-react-native/icons/bike';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TellerBranchField } from '~/entity/branch';
import { PAYOUT_PATH } from '~/entity/cash-operation';
import { BACKGROUND_CLASSES } from '~/shared/theme';
import { AdminScreen, Icon, Text, Touchable } from '~/shared/ui';
import { OperationList, RequireBranch } from '~/widget/cash-desk';

import { useMessages } from '../model/messages';

const ACTIONS = [
  { name: 'deposit', icon: ArrowDownToLine, tone: 'brand', path: '/admin/cash-desk/deposit' },
  { name: 'payout', icon: HandCoins, tone: 'amber', path: PAYOUT_PATH },
  { name: 'courierCash', icon: Bike, tone: 'brand', path: '/admin/couriers?state=decided' },
  { name: 'tillReport', icon: ClipboardList, tone: 'sky', path: '/admin/cash-desk/report' },
] as const;

export function CashDeskPage(): ReactNode {
  const t = useMessages();
  const header = (
    <>
      <TellerBranchField />
      <View className="flex-row flex-wrap gap-2">
        {ACTIONS.map(({ name, icon, tone, path }) => (
          <Touchable
            key={name}
            onPress={() => router.push(path)}
            className={clsx(
              'grow basis-32 items-center gap-1.5 rounded-2xl px-1 py-4',
              BACKGROUND_CLASSES[tone]
            )}>
            <Icon icon={icon} size={26} tone={tone} />
            <Text variant="small" weight="semibold" align="center">
              {t(name)}
            </Text>
          </Touchable>
        ))}
      </View>
      <Text role="heading" variant="label" className="mt-2">
        {t('recent')}
      </Text>
    </>
  );

  return (
    <RequireBranch>
      {(branch) => (
        <AdminScreen title={t('title')} scroll={false}>
          <OperationList filter={{ branchId: branch.id }} header={header} />
        </AdminScreen>
      )}
    </RequireBranch>
  );
}

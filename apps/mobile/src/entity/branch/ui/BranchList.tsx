import type { Branch } from '@qamariya/contracts/branches';
import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguage } from '~/shared/i18n';
import { QueryView } from '~/shared/query';
import { Badge, Card, EmptyState, Icon, type IconComponent, Text } from '~/shared/ui';

import { useBranches } from '../api/useBranches';
import { useBranchMessages } from '../model/messages';

function BranchDetail({ icon, text }: { icon: IconComponent; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} size={16} tone="muted" />
      <Text variant="small" tone="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function BranchCard({ branch }: { branch: Branch }): ReactNode {
  const language = useLanguage();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {branch.name[language]}
        </Text>
        <Badge tone="ink" label={GOVERNORATE_NAMES[branch.governorate][language]} />
      </View>
      <View className="gap-1">
        <BranchDetail icon={MapPin} text={branch.address[language]} />
        <BranchDetail icon={Clock} text={branch.hours[language]} />
      </View>
    </Card>
  );
}

/** The active branches with their addresses and hours, for customers. */
export function BranchList(): ReactNode {
  const t = useBranchMessages();
  return (
    <QueryView query={useBranches()}>
      {({ items }) => (
        <View className="gap-3">
          {items.length === 0 && <EmptyState title={t('noBranches')} />}
          {items.map((branch) => (
            <BranchCard key={branch.id} branch={branch} />
          ))}
        </View>
      )}
    </QueryView>
  );
}

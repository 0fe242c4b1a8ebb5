import { type Bundle, BUNDLE_KINDS } from '@qamariya/contracts/billing';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useProviderMessages } from '~/entity/provider';
import { useFormatters } from '~/shared/i18n';
import { Amount, EmptyState, ListRow, Section, Touchable } from '~/shared/ui';

import { useMessages } from '../model/messages';

interface BundleOptionProps {
  bundle: Bundle;
  selected: boolean;
  onPress: () => void;
}

function BundleOption({ bundle, selected, onPress }: BundleOptionProps): ReactNode {
  const labels = useProviderMessages();
  const { formatList } = useFormatters();
  const markerClass = selected ? 'border-[7px] border-brand-600' : 'border-2 border-ink-400';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={clsx(
        'rounded-2xl border-2 px-3 py-1',
        selected ? 'border-brand-600' : 'border-ink-100'
      )}>
      <ListRow
        leading={<View className={clsx('h-6 w-6 rounded-full', markerClass)} />}
        title={bundle.name}
        subtitle={formatList([
          bundle.description,
          labels('validity', { count: bundle.validityDays }),
        ])}
        trailing={<Amount amount={bundle.price} />}
      />
    </Touchable>
  );
}

interface BundleListProps {
  bundles: Bundle[];
  selectedId: string | undefined;
  onSelect: (bundleId: string) => void;
}

export function BundleList({ bundles, selectedId, onSelect }: BundleListProps): ReactNode {
  const t = useMessages();
  const labels = useProviderMessages();
  if (bundles.length === 0) return <EmptyState title={t('noBundles')} />;

  return BUNDLE_KINDS.map((kind) => {
    const bundlesOfKind = bundles.filter((bundle) => bundle.kind === kind);
    if (bundlesOfKind.length === 0) return null;
    return (
      <Section key={kind} title={labels(kind)}>
        <View role="radiogroup" aria-label={labels(kind)} className="gap-2 pt-1">
          {bundlesOfKind.map((bundle) => (
            <BundleOption
              key={bundle.id}
              bundle={bundle}
              selected={bundle.id === selectedId}
              onPress={() => onSelect(bundle.id)}
            />
          ))}
        </View>
      </Section>
    );
  });
}

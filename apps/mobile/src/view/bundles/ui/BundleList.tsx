import { type Bundle, BUNDLE_KINDS } from '@qamariya/contracts/billing';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useProviderMessages } from '~/entity/provider';
import { Amount, EmptyState, RadioCard, Section } from '~/shared/ui';

import { useMessages } from '../model/messages';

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
          {bundlesOfKind.map(({ id, name, description, validityDays, price }) => (
            <RadioCard
              key={id}
              title={name}
              subtitle={`${description}\n${labels('validity', { count: validityDays })}`.trim()}
              trailing={<Amount amount={price} />}
              selected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          ))}
        </View>
      </Section>
    );
  });
}

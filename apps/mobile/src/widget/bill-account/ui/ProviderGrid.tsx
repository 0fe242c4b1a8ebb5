import type { Provider } from '@qamariya/contracts/billing';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PROVIDER_ICONS, useProviderMessages } from '~/entity/provider';
import { useLanguage } from '~/shared/i18n';
import { FieldFrame, Icon, Text, Touchable } from '~/shared/ui';

interface ProviderGridProps {
  providers: Provider[];
  selectedId: string | undefined;
  error: string | undefined;
  onSelect: (providerId: string) => void;
}

export function ProviderGrid({
  providers,
  selectedId,
  error,
  onSelect,
}: ProviderGridProps): ReactNode {
  const labels = useProviderMessages();
  const language = useLanguage();

  return (
    <FieldFrame label={labels('provider')} error={error}>
      <View role="radiogroup" aria-label={labels('provider')} className="-mx-1 flex-row flex-wrap">
        {providers.map(({ id, kind, name }) => {
          const isSelected = id === selectedId;
          return (
            <View key={id} className="w-1/4 p-1">
              <Touchable
                role="radio"
                aria-checked={isSelected}
                onPress={() => onSelect(id)}
                className={clsx(
                  'grow items-center gap-1 rounded-2xl px-0.5 pb-2 pt-3',
                  isSelected ? 'bg-sky-600' : 'bg-sky-50'
                )}>
                <Icon icon={PROVIDER_ICONS[kind]} size={20} tone={isSelected ? 'white' : 'sky'} />
                <Text
                  variant="caption"
                  weight="semibold"
                  tone={isSelected ? 'white' : 'ink'}
                  align="center"
                  maxFontSizeMultiplier={1.3}>
                  {name[language]}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </FieldFrame>
  );
}

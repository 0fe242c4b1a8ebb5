import { AD_SCREENS, type AdTarget, buildAdTarget } from '@qamariya/contracts/ads';
import { productEndpoints } from '@qamariya/contracts/catalog';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useAdMessages, useAdScreenLabels, useAdTargetLabel } from '~/entity/ad';
import { useEndpointQuery } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { useDebouncedValue } from '~/shared/lib';
import { Photo } from '~/shared/photo';
import { QueryView } from '~/shared/query';
import {
  EmptyState,
  ListRow,
  PickerButton,
  SearchField,
  Sheet,
  useCommonMessages,
} from '~/shared/ui';

import { useMessages } from '../model/messages';

const PHOTO_CLASS_NAME = 'h-11 w-11 rounded-xl';

interface StoreResultsProps {
  searchText: string;
  onSelect: (target: AdTarget) => void;
}

function StoreResults({ searchText, onSelect }: StoreResultsProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { formatMoney } = useFormatters();
  const results = useEndpointQuery(
    productEndpoints.list,
    { query: { q: searchText } },
    { keepPrevious: true }
  );
  if (!results.data) return <QueryView query={results} />;

  const { shops, items: products } = results.data;
  if (shops.length + products.length === 0) return <EmptyState title={common('noMatches')} />;
  return (
    <>
      {shops.map(({ id, name, logoRef }) => (
        <ListRow
          key={id}
          leading={<Photo id={logoRef} className={PHOTO_CLASS_NAME} />}
          title={name}
          subtitle={t('shop')}
          onPress={() => onSelect({ type: 'shop', id })}
        />
      ))}
      {products.map(({ id, title, price, photos }) => (
        <ListRow
          key={id}
          leading={<Photo id={photos[0]} className={PHOTO_CLASS_NAME} />}
          title={title}
          subtitle={formatMoney(price)}
          onPress={() => onSelect({ type: 'product', id })}
        />
      ))}
    </>
  );
}

interface TargetFieldProps {
  value: string;
  error: string | undefined;
  onChange: (path: string) => void;
}

/** Offers the app's screens, or the shops and products that match a search. */
export function TargetField({ value, error, onChange }: TargetFieldProps): ReactNode {
  const t = useMessages();
  const adText = useAdMessages();
  const getScreenLabel = useAdScreenLabels();
  const valueLabel = useAdTargetLabel(value);
  const [isOpen, setIsOpen] = useState(false);
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());

  function selectTarget(target: AdTarget): void {
    onChange(buildAdTarget(target));
    setIsOpen(false);
  }

  return (
    <>
      <PickerButton
        label={adText('target')}
        error={error}
        valueLabel={valueLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={adText('target')} onClose={() => setIsOpen(false)}>
          <SearchField label={t('targetSearch')} value={typedText} onChange={setTypedText} />
          <View className="min-h-[392px]">
            {searchText ? (
              <StoreResults searchText={searchText} onSelect={selectTarget} />
            ) : (
              AD_SCREENS.map((name) => (
                <ListRow
                  key={name}
                  title={getScreenLabel(name)}
                  onPress={() => selectTarget({ type: 'screen', name })}
                />
              ))
            )}
          </View>
        </Sheet>
      )}
    </>
  );
}

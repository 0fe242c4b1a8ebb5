import { type Governorate, GOVERNORATE_NAMES, GOVERNORATES } from '@qamariya/contracts/geography';
import { foldText } from '@qamariya/contracts/text';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { useLanguage } from '~/shared/i18n';
import {
  EmptyState,
  Icon,
  ListRow,
  PickerButton,
  SearchField,
  Sheet,
  useCommonMessages,
} from '~/shared/ui';

import { useMessages } from './messages';

const SEARCHABLE_OPTION_COUNT = 10;

interface OptionListProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  /** Shown while `options` is empty, for example a query's loading state. */
  fallback?: ReactNode;
}

/** A single choice in a sheet. A long list gets a search field. */
export function OptionSheet<const Value>({
  label,
  options,
  value,
  onChange,
  fallback,
  onClose,
}: OptionListProps<Value> & { onClose: () => void }): ReactNode {
  const common = useCommonMessages();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > SEARCHABLE_OPTION_COUNT;
  const foldedSearch = foldText(searchText.trim());
  const matchingOptions = options.filter((option) =>
    foldText(`${option.label} ${option.description ?? ''}`).includes(foldedSearch)
  );

  return (
    <Sheet title={label} onClose={onClose} scroll={false}>
      {isSearchable && (
        <View className="px-5 pb-2">
          <SearchField label={common('search')} value={searchText} onChange={setSearchText} />
        </View>
      )}
      <FlatList
        data={matchingOptions}
        initialNumToRender={24}
        keyboardShouldPersistTaps="handled"
        className={isSearchable ? 'h-[440px]' : 'grow-0'}
        contentContainerClassName="px-5"
        ListEmptyComponent={
          <View>
            {(options.length === 0 && fallback) || <EmptyState title={common('noMatches')} />}
          </View>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            subtitle={item.description}
            selected={item.value === value}
            trailing={item.value === value ? <Icon icon={Check} tone="brand" /> : null}
            onPress={() => {
              onChange(item.value);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}

interface SelectFieldProps<Value> extends OptionListProps<Value> {
  hint?: string;
  error?: string;
}

export function SelectField<const Value>({
  hint,
  error,
  ...list
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = list.options.find((option) => option.value === list.value)?.label;
  return (
    <>
      <PickerButton
        label={list.label}
        hint={hint}
        error={error}
        valueLabel={valueLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...list} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export type PresetFieldProps<Value> = Omit<SelectFieldProps<Value>, 'options' | 'label'> & {
  label?: string;
};

export function useGovernorateOptions(): { value: Governorate; label: string }[] {
  const language = useLanguage();
  return GOVERNORATES.map((value) => ({ value, label: GOVERNORATE_NAMES[value][language] }));
}

export function GovernorateField({ label, ...props }: PresetFieldProps<Governorate>): ReactNode {
  const t = useMessages();
  const options = useGovernorateOptions();
  return <SelectField label={label ?? t('governorate')} options={options} {...props} />;
}

import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';

import { FOREGROUND_COLORS } from '~/shared/theme';

import { Icon, IconButton } from './Icon';
import { useCommonMessages } from './messages';
import { useInputTextStyle } from './Text';

interface SearchFieldProps {
  /** Also shown as the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  trailing?: ReactNode;
}

export function SearchField({ label, value, onChange, trailing }: SearchFieldProps): ReactNode {
  const t = useCommonMessages();
  const textStyle = useInputTextStyle();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={clsx(
        'min-h-12 flex-row items-center rounded-xl border-2 bg-ink-50 ps-3',
        isFocused ? 'border-brand-600' : 'border-transparent'
      )}>
      <Icon icon={Search} size={20} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={FOREGROUND_COLORS.muted}
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={100}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-w-0 flex-1 px-2.5 py-2.5"
        style={textStyle}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('clear')}
          tone="muted"
          background="none"
          onPress={() => onChange('')}
        />
      )}
      {trailing}
    </View>
  );
}

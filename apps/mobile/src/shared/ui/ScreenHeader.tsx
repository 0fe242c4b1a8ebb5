import { useIsFocused, useNavigation } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { goBack, useAndroidBack } from '~/shared/lib';

import { IconButton } from './Icon';
import { useCommonMessages } from './messages';
import { Text } from './Text';
import { useLeaveGuard, useUnsavedInput } from './unsavedInput';

export interface ScreenHeaderProps {
  title: string;
  /** A top-level screen, such as a tab: a large title and no back button. */
  topLevel?: boolean;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Replaces going back, for example with going to the previous step. */
  onBack?: () => void;
  /** Asks before going back. */
  hasUnsavedInput?: boolean;
}

export function ScreenHeader({
  title,
  topLevel,
  actions,
  onBack,
  hasUnsavedInput = false,
}: ScreenHeaderProps): ReactNode {
  const common = useCommonMessages();
  const guardLeave = useLeaveGuard();
  const navigation = useNavigation();
  const isBackIntercepted = onBack !== undefined || hasUnsavedInput;
  const handleBack = onBack ?? ((): void => void guardLeave(goBack));

  useUnsavedInput(hasUnsavedInput);
  // Android would otherwise exit from a screen that a link opened.
  useAndroidBack(useIsFocused() && (isBackIntercepted || !topLevel), handleBack);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isBackIntercepted });
  }, [navigation, isBackIntercepted]);

  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-5 py-3">
      {!topLevel && (
        <View className="-me-1 -ms-3">
          <IconButton
            icon={ArrowLeft}
            size={24}
            label={common('back')}
            background="none"
            mirrored
            onPress={handleBack}
          />
        </View>
      )}
      <Text
        role="heading"
        variant={topLevel ? 'title' : 'heading'}
        numberOfLines={2}
        className="flex-1">
        {title}
      </Text>
      {actions}
    </View>
  );
}

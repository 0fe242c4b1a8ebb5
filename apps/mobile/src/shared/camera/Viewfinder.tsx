import { clsx } from 'clsx';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '~/shared/ui';

import { useCameraMessages } from './messages';

const GUIDE_CLASSES = {
  card: 'h-[68%] w-[86%] rounded-2xl',
  face: 'h-[84%] w-[52%] rounded-full',
};

/** The dark stage of a camera or a preview. `guide` outlines where the subject belongs. */
export function Viewfinder({
  guide,
  children,
}: {
  guide?: keyof typeof GUIDE_CLASSES;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="aspect-[5/4] w-full overflow-hidden rounded-3xl bg-ink-900">
      {children}
      {guide && (
        <View className="absolute inset-0 items-center justify-center">
          <View className={clsx('border-[3px] border-glass-green', GUIDE_CLASSES[guide])} />
        </View>
      )}
    </View>
  );
}

export function CameraUnavailable({ message }: { message: string }): ReactNode {
  const t = useCameraMessages();
  return (
    <View className="min-h-52 items-center justify-center gap-2 rounded-3xl bg-ink-900 p-6">
      <Icon icon={CameraOff} size={36} tone="mint" />
      <Text variant="label" tone="white" align="center">
        {t('cameraUnavailable')}
      </Text>
      <Text variant="small" tone="mint" align="center">
        {message}
      </Text>
    </View>
  );
}

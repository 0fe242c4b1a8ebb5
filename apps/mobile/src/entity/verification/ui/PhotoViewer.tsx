import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PrivatePhoto } from '~/shared/photo';
import { IconButton, Overlay, Text, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

const MAX_ZOOM = 4;
/** The height of the title bar and the toolbar together. */
const BARS_HEIGHT = 136;

/** Shows a private photo over the whole window, with zoom and rotation. */
export function PhotoViewer({
  id,
  label,
  onClose,
}: {
  id: string;
  label: string;
  onClose: () => void;
}): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [zoom, setZoom] = useState(1);
  const [degrees, setDegrees] = useState(0);
  // A square keeps its layout under every quarter turn.
  const edge = Math.min(width, height - BARS_HEIGHT) * zoom;

  return (
    <Overlay label={label} onClose={onClose}>
      <View
        className="flex-1 bg-ink-50"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <View className="flex-row items-center gap-3 px-5 py-3">
          <Text role="heading" variant="label" className="flex-1">
            {label}
          </Text>
          <IconButton icon={X} label={common('close')} background="white" onPress={onClose} />
        </View>
        <ScrollView contentContainerClassName="grow justify-center">
          <ScrollView
            horizontal
            className="shrink-0 grow-0"
            contentContainerClassName="grow justify-center">
            <View style={{ width: edge, height: edge, transform: [{ rotate: `${degrees}deg` }] }}>
              <PrivatePhoto id={id} label={label} className="flex-1" />
            </View>
          </ScrollView>
        </ScrollView>
        <View className="flex-row justify-center gap-3 py-3">
          <IconButton
            icon={ZoomOut}
            label={t('zoomOut')}
            background="white"
            disabled={zoom === 1}
            onPress={() => setZoom(zoom - 1)}
          />
          <IconButton
            icon={ZoomIn}
            label={t('zoomIn')}
            background="white"
            disabled={zoom === MAX_ZOOM}
            onPress={() => setZoom(zoom + 1)}
          />
          <IconButton
            icon={RotateCw}
            label={t('rotate')}
            background="white"
            onPress={() => setDegrees(degrees + 90)}
          />
        </View>
      </View>
    </Overlay>
  );
}

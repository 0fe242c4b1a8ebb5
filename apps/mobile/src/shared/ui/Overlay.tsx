import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useIsRtl } from '~/shared/i18n';

import { DirectionView } from './DirectionView';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-window modal layer that can open above another one. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const direction = useIsRtl() ? 'rtl' : 'ltr';
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // iOS cannot present a second Modal beside an open one, as the PIN sheet needs to.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <DirectionView direction={direction} onAccessibilityEscape={onClose} className="flex-1">
          {children}
        </DirectionView>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}>
      <DirectionView direction={direction} className="flex-1">
        {children}
      </DirectionView>
    </Modal>
  );
}

import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useIsRtl } from '~/shared/i18n';
import { useIsSystemScreenOpen } from '~/shared/lib';

import { DirectionView } from './DirectionView';
import { ToastHost } from './toast';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-window modal layer that can open above another one. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const direction = useIsRtl() ? 'rtl' : 'ltr';
  const isSystemScreenOpen = useIsSystemScreenOpen();
  useEffect(() => {
    // In a browser the modal moves the focus itself, and this would undo a field's `autoFocus`.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  // iOS cannot present a second Modal beside an open one, as the PIN sheet needs to.
  if (Platform.OS === 'ios') {
    // `FullWindowOverlay` stays above system screens too, so it is hidden while one is open.
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isSystemScreenOpen}>
        <DirectionView
          direction={direction}
          aria-hidden={isSystemScreenOpen}
          pointerEvents={isSystemScreenOpen ? 'none' : 'auto'}
          onAccessibilityEscape={onClose}
          className={clsx('flex-1', isSystemScreenOpen && 'opacity-0')}>
          {children}
          <ToastHost />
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
        <ToastHost />
      </DirectionView>
    </Modal>
  );
}

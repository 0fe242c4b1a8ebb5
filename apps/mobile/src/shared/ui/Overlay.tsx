import { clsx } from 'clsx';
import { type ReactNode, useEffect, useId } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';

import { useIsRtl } from '~/shared/i18n';
import { useIsSystemScreenOpen } from '~/shared/lib';

import { DirectionView } from './DirectionView';
import { ToastHost } from './toast';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

const useOverlayStack = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Returns whether a later overlay is open above the calling one. */
function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useOverlayStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOverlayStack.setState(({ ids }) => ({ ids: ids.filter((otherId) => otherId !== id) }));
  }, [id]);
  return useOverlayStack(({ ids }) => ids.slice(0, -1).includes(id));
}

/** A full-window modal layer that can open above another one. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const direction = useIsRtl() ? 'rtl' : 'ltr';
  const isSystemScreenOpen = useIsSystemScreenOpen();
  const isCovered = useIsCovered();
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
      aria-hidden={isCovered}
      onRequestClose={onClose}>
      <DirectionView direction={direction} className="flex-1">
        {children}
        <ToastHost />
      </DirectionView>
    </Modal>
  );
}

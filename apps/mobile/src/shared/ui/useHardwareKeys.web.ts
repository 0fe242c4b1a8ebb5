import { useEffect, useEffectEvent } from 'react';

/** Reports each key press. `onKey` returns true when it has handled the key. */
export function useHardwareKeys(onKey: (key: string) => boolean): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (!onKey(event.key)) return;
    event.preventDefault();
    event.stopPropagation();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
}

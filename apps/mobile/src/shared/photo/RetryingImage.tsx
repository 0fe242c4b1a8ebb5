import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';

import { useIsOnline } from '~/shared/api';

const FILL_STYLE = { width: '100%', height: '100%' } as const;
const RETRY_DELAYS_MS = [2000, 5000, 15_000, 45_000];

interface RetryingImageProps extends Omit<ImageProps, 'style' | 'onError'> {
  /** Shown between attempts and after the last one. */
  fallback: ReactNode;
}

/** An image that fills its parent and, while online, loads again after a failure. */
export function RetryingImage({ fallback, ...imageProps }: RetryingImageProps): ReactNode {
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const delayMs = RETRY_DELAYS_MS[retryCount];
    if (!hasFailed || !isOnline || delayMs === undefined) return;
    const timer = setTimeout(() => {
      setRetryCount(retryCount + 1);
      setHasFailed(false);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [hasFailed, isOnline, retryCount]);

  if (hasFailed) return fallback;
  return <Image {...imageProps} style={FILL_STYLE} onError={() => setHasFailed(true)} />;
}

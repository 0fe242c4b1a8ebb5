import type { Endpoint } from '@qamariya/contracts/http';
import { mediaEndpoints, type PhotoSize } from '@qamariya/contracts/media';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { buildEndpointUrl, getAuthHeaders } from '~/shared/api';
import { colors } from '~/shared/theme';
import { Mark } from '~/shared/ui';

const FILL_STYLE = { width: '100%', height: '100%' } as const;

interface PhotoProps {
  /** Describes the picture. Omit it when nearby text already does. */
  label?: string;
  /** Sets the size and the corner radius. */
  className: string;
}

interface PublicPhotoProps extends PhotoProps {
  id: string | null | undefined;
  size?: PhotoSize;
  fit?: 'cover' | 'contain';
}

/** A public photo. It shows the logo when there is no `id` or the file cannot be loaded. */
export function Photo({
  id,
  size = 'thumbnail',
  fit = 'cover',
  label = '',
  className,
}: PublicPhotoProps): ReactNode {
  const [failedId, setFailedId] = useState<string>();
  return (
    <View className={clsx('items-center justify-center overflow-hidden bg-ink-50', className)}>
      {id && id !== failedId ? (
        <Image
          source={buildEndpointUrl(mediaEndpoints.getPhoto, { id, size })}
          recyclingKey={id}
          contentFit={fit}
          onError={() => setFailedId(id)}
          accessibilityLabel={label}
          style={FILL_STYLE}
        />
      ) : (
        <Mark width={32} color={colors.ink[300]} />
      )}
    </View>
  );
}

/** An encrypted photo. It is fetched with the session and never cached. */
export function PrivatePhoto({
  id,
  endpoint = mediaEndpoints.getDocument,
  label = '',
  className,
}: PhotoProps & { id: string; endpoint?: Endpoint }): ReactNode {
  const source = useMemo(
    () => ({
      uri: buildEndpointUrl(endpoint, { id }),
      headers: getAuthHeaders(),
    }),
    [endpoint, id]
  );
  return (
    <View className={clsx('overflow-hidden bg-ink-50', className)}>
      <Image
        source={source}
        cachePolicy="none"
        contentFit="contain"
        accessibilityLabel={label}
        style={FILL_STYLE}
      />
    </View>
  );
}

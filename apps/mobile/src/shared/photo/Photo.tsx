import type { Endpoint } from '@qamariya/contracts/http';
import { mediaEndpoints, type PhotoSize } from '@qamariya/contracts/media';
import { clsx } from 'clsx';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { buildEndpointUrl, getAuthHeaders } from '~/shared/api';
import { colors } from '~/shared/theme';
import { Mark } from '~/shared/ui';

import { RetryingImage } from './RetryingImage';

const FRAME_CLASS = 'items-center justify-center overflow-hidden bg-ink-50';
const PLACEHOLDER = <Mark width={32} color={colors.ink[300]} />;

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
  return (
    <View className={clsx(FRAME_CLASS, className)}>
      {id ? (
        <RetryingImage
          key={id}
          source={buildEndpointUrl(mediaEndpoints.getPhoto, { id, size })}
          contentFit={fit}
          accessibilityLabel={label}
          fallback={PLACEHOLDER}
        />
      ) : (
        PLACEHOLDER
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
    <View className={clsx(FRAME_CLASS, className)}>
      <RetryingImage
        key={id}
        source={source}
        cachePolicy="none"
        contentFit="contain"
        accessibilityLabel={label}
        fallback={PLACEHOLDER}
      />
    </View>
  );
}

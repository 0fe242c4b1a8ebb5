import { mediaEndpoints } from '@qamariya/contracts/media';
import { useMutation } from '@tanstack/react-query';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { callEndpoint } from '~/shared/api';
import { useErrorMessage } from '~/shared/query';
import { deleteTemporaryFiles, writeTemporaryVideo } from '~/shared/temporary-files';
import { colors } from '~/shared/theme';
import { ErrorText, Icon, Touchable } from '~/shared/ui';
import { VideoPlayer } from '~/shared/video';

import { useMessages } from '../model/messages';

/** An encrypted video. It is downloaded on the first press and deleted when it leaves the screen. */
export function PrivateVideo({ id, label }: { id: string; label: string }): ReactNode {
  const t = useMessages();
  const [uri, setUri] = useState<string>();
  const download = useMutation({
    mutationFn: () => callEndpoint(mediaEndpoints.getDocument, { params: { id } }),
  });
  const errorMessage = useErrorMessage(download.error);
  useEffect(() => deleteTemporaryFiles, []);

  // A callback passed to `mutate` is skipped after unmount, so a late reply writes no file.
  const playVideo = (): void =>
    download.mutate(undefined, { onSuccess: (content) => setUri(writeTemporaryVideo(content)) });

  return (
    <View className="aspect-[4/3] w-full overflow-hidden rounded-2xl bg-ink-900">
      {uri ? (
        <VideoPlayer uri={uri} autoPlay />
      ) : (
        <Touchable
          aria-label={t('play', { label })}
          disabled={download.isPending}
          onPress={playVideo}
          className="flex-1 items-center justify-center gap-1 p-2">
          {download.isPending ? (
            <ActivityIndicator aria-hidden color={colors.white} />
          ) : (
            <Icon icon={CirclePlay} size={40} tone="white" />
          )}
          {errorMessage !== undefined && (
            <ErrorText variant="caption" tone="white" align="center">
              {errorMessage}
            </ErrorText>
          )}
        </Touchable>
      )}
    </View>
  );
}

import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';

/** Plays a local video with the platform's controls. It fills its parent. */
export function VideoPlayer({ uri, autoPlay }: { uri: string; autoPlay?: boolean }): ReactNode {
  const player = useVideoPlayer(uri);
  useEffect(() => {
    if (autoPlay) player.play();
  }, [autoPlay, player]);

  return (
    <VideoView
      player={player}
      contentFit="contain"
      playsInline
      // On iOS, the full-screen player would open beneath a sheet.
      fullscreenOptions={{ enable: Platform.OS !== 'ios' }}
      // On Android, the default surface ignores the rounded corners of its parent.
      surfaceType="textureView"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}

import { MAX_VIDEO_SECONDS } from '@qamariya/contracts/media';
import { SECOND_MS } from '@qamariya/contracts/time';
import { type RefObject, useEffect, useRef, useState } from 'react';

import type { RecorderHandle } from '~/shared/video';

interface VideoRecording {
  /** Null while nothing is being recorded. */
  elapsedSeconds: number | null;
  /** Resolves with the URI of the video when recording stops. */
  recordVideo: () => Promise<string | undefined>;
}

/** Times a recording and stops it after `MAX_VIDEO_SECONDS`. */
export function useVideoRecording(recorder: RefObject<RecorderHandle | null>): VideoRecording {
  const [elapsedSeconds, setElapsedSeconds] = useState<number | null>(null);
  const startedAt = useRef(0);

  useEffect(() => {
    if (elapsedSeconds === null) return;
    if (elapsedSeconds >= MAX_VIDEO_SECONDS) return recorder.current?.stopRecording();
    // Each tick is measured from the start, so that slow renders cannot lengthen the recording.
    const delayMs = startedAt.current + (elapsedSeconds + 1) * SECOND_MS - Date.now();
    const timer = setTimeout(() => setElapsedSeconds(elapsedSeconds + 1), delayMs);
    return () => clearTimeout(timer);
  }, [elapsedSeconds, recorder]);

  async function recordVideo(): Promise<string | undefined> {
    startedAt.current = Date.now();
    setElapsedSeconds(0);
    try {
      return await recorder.current?.startRecording();
    } finally {
      setElapsedSeconds(null);
    }
  }

  return { elapsedSeconds, recordVideo };
}

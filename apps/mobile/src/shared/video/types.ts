import type { Ref } from 'react';

/** Ten seconds take about 750 kB at this rate. */
export const VIDEO_BITS_PER_SECOND = 600_000;

export interface RecorderHandle {
  /** Resolves with the URI of the recording after `stopRecording`. */
  startRecording: () => Promise<string | undefined>;
  stopRecording: () => void;
}

export interface VideoRecorderProps {
  ref: Ref<RecorderHandle>;
  onReady: () => void;
  /** Called when the camera or the microphone is denied or missing. */
  onUnavailable: () => void;
}

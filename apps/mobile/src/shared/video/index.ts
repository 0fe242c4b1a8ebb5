export type { RecorderHandle } from './types';
export { VideoPlayer } from './VideoPlayer';
export { VideoRecorder } from './VideoRecorder';

export { PhotoCaptureStep } from './ui/PhotoCaptureStep';
export { VideoCaptureStep } from './ui/VideoCaptureStep';

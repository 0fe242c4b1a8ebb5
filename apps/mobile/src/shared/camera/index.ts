export { useCameraMessages } from './messages';
export { PhotoSourceButtons } from './PhotoSourceButtons';
export { QrScannerSheet } from './QrScannerSheet';
export { ScanButton } from './ScanButton';
export { usePhotoCamera } from './usePhotoCamera';
export { CameraUnavailable, Viewfinder } from './Viewfinder';

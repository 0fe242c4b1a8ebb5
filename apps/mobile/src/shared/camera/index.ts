export { QrScannerSheet } from './QrScannerSheet';
export { ScanButton } from './ScanButton';
export { useCameraAccess } from './useCameraAccess';

export { QrScannerSheet } from './QrScannerSheet';
export { useCameraAccess } from './useCameraAccess';

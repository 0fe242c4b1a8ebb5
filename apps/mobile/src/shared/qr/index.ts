export { QrCode } from './QrCode';
export { buildQrLink, parseQrLink, type QrLink } from './qrLink';

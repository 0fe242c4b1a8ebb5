export { QrCode } from './QrCode';
export { buildQrLink, parseQrLink, type QrLink, stripLinkScheme } from './qrLink';

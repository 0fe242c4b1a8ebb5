export {
  convertAmountField,
  inboundEndpoints,
  type InboundFields,
  normalizeReference,
  type PartnerRemittance,
  partnerRemittanceSchema,
  typedInboundFieldsSchema,
} from './inbound';
export { inboundRowSchema, inboundSheetImport } from './inbound-sheet';
export { type IncomingMessage, partnerMessageEndpoint } from './messages';
export { partnerRemittanceQueue } from './queue';

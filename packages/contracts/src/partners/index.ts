export {
  type Partner,
  PARTNER_SECRET_PREFIX,
  partnerEndpoints,
  type PartnerInput,
  partnerInputSchema,
  type PartnerRecord,
  partnerRefusals,
} from './partner';
export {
  type OutgoingMessage,
  type PartnerReply,
  partnerReplySchema,
  type PartnerReport,
  partnerReportSchema,
} from './protocol';

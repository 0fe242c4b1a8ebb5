export {
  type Access,
  buildPath,
  defineEndpoint,
  emptySchema,
  type Endpoint,
  type EndpointInput,
  type EndpointReply,
  fileSchema,
  idParamsSchema,
  idSchema,
  type Role,
  ROLES,
  roleSchema,
  type Wire,
} from './endpoint';
export {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  timePageQuerySchema,
} from './page';
export { commonRefusals, defineRefusal, Refusal, type RefusalBody, refusalSchema } from './refusal';

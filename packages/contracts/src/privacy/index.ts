export {
  DELETION_STAGES,
  DELETION_TRANSITIONS,
  type DeletionBlocker,
  type DeletionDetails,
  deletionEndpoints,
  deletionQueue,
  type DeletionRequest,
  type DeletionStage,
  type DeletionTransition,
} from './deletion';
export { privacyEndpoints, type PrivateFile } from './my-data';

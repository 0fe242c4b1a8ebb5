import type { OrderViewer, PayMethod } from '../orders';
import { listActions, type Transition } from '../state-machine';

/** A stage refines the order statuses `ready` and `picked_up`. It is derived, never stored. */
export const JOB_STAGES = [
  'unassigned',
  'assigned',
  'in_transit',
  'awaiting_confirmation',
  'returning',
  'closed',
] as const;
export type JobStage = (typeof JOB_STAGES)[number];

export const JOB_ACTIONS = [
  'assign',
  'decline',
  'pick_up',
  'deliver',
  'record_attempt',
  'submit_proof',
  'confirm_proof',
  'dispute_proof',
  'confirm_return',
] as const;
export type JobAction = (typeof JOB_ACTIONS)[number];

export const JOB_TRANSITIONS: readonly Transition<JobStage, JobAction, OrderViewer>[] = [
  { from: 'unassigned', action: 'assign', actors: ['operator'], to: 'assigned' },
  { from: 'assigned', action: 'assign', actors: ['operator'], to: 'assigned' },
  { from: 'assigned', action: 'decline', actors: ['courier'], to: 'unassigned' },
  { from: 'assigned', action: 'pick_up', actors: ['courier'], to: 'in_transit' },
  { from: 'in_transit', action: 'assign', actors: ['operator'], to: 'in_transit' },
  { from: 'in_transit', action: 'deliver', actors: ['courier'], to: 'closed' },
  // The stage becomes `returning` instead when `requiresReturn` holds for the attempts.
  { from: 'in_transit', action: 'record_attempt', actors: ['courier'], to: 'in_transit' },
  { from: 'in_transit', action: 'submit_proof', actors: ['courier'], to: 'awaiting_confirmation' },
  { from: 'awaiting_confirmation', action: 'deliver', actors: ['courier'], to: 'closed' },
  { from: 'awaiting_confirmation', action: 'confirm_proof', actors: ['buyer'], to: 'closed' },
  {
    from: 'awaiting_confirmation',
    action: 'dispute_proof',
    actors: ['buyer'],
    to: 'awaiting_confirmation',
  },
  { from: 'returning', action: 'assign', actors: ['operator'], to: 'returning' },
  { from: 'returning', action: 'deliver', actors: ['courier'], to: 'closed' },
  { from: 'returning', action: 'confirm_return', actors: ['trader'], to: 'closed' },
];

export function listJobActions(
  { stage, payMethod }: { stage: JobStage; payMethod: PayMethod },
  actor: OrderViewer
): JobAction[] {
  // The cash is the proof of a cash order.
  return listActions(JOB_TRANSITIONS, { from: stage, actor }).filter(
    (action) => action !== 'submit_proof' || payMethod === 'wallet'
  );
}

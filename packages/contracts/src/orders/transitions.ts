import { commonRefusals } from '../http';
import type { Transition } from '../state-machine';

export const ORDER_STATUSES = [
  'placed',
  'accepted',
  'ready',
  'picked_up',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_ACTIONS = [
  'accept',
  'decline',
  'mark_ready',
  'pick_up',
  'deliver',
  'cancel',
  'expire',
  'return',
] as const;
export type OrderAction = (typeof ORDER_ACTIONS)[number];

export const ORDER_VIEWERS = ['buyer', 'trader', 'courier', 'operator'] as const;
export type OrderViewer = (typeof ORDER_VIEWERS)[number];

/** `system` acts for sweeps, and for a confirmed proof photo or return. */
export type OrderActor = OrderViewer | 'system';

export const CANCEL_CAUSES = [
  'buyer',
  'trader',
  'operator',
  'not_accepted',
  'not_picked_up',
  'returned',
] as const;
export type CancelCause = (typeof CANCEL_CAUSES)[number];

export const ORDER_TRANSITIONS: readonly Transition<OrderStatus, OrderAction, OrderActor>[] = [
  { from: 'placed', action: 'accept', actors: ['trader'], to: 'accepted' },
  { from: 'placed', action: 'decline', actors: ['trader'], to: 'cancelled' },
  { from: 'placed', action: 'cancel', actors: ['buyer', 'operator'], to: 'cancelled' },
  { from: 'placed', action: 'expire', actors: ['system'], to: 'cancelled' },
  { from: 'accepted', action: 'mark_ready', actors: ['trader'], to: 'ready' },
  { from: 'accepted', action: 'decline', actors: ['trader'], to: 'cancelled' },
  { from: 'accepted', action: 'cancel', actors: ['operator'], to: 'cancelled' },
  { from: 'accepted', action: 'expire', actors: ['system'], to: 'cancelled' },
  { from: 'ready', action: 'pick_up', actors: ['courier'], to: 'picked_up' },
  { from: 'ready', action: 'cancel', actors: ['operator'], to: 'cancelled' },
  { from: 'ready', action: 'expire', actors: ['system'], to: 'cancelled' },
  { from: 'picked_up', action: 'deliver', actors: ['courier', 'system'], to: 'delivered' },
  { from: 'picked_up', action: 'cancel', actors: ['operator'], to: 'cancelled' },
  { from: 'picked_up', action: 'return', actors: ['system'], to: 'cancelled' },
];

/** Returns the action by which `viewer` sets `status`. Throws `forbidden` when there is none. */
export function getOrderAction(status: OrderStatus, viewer: OrderViewer): OrderAction {
  const transition = ORDER_TRANSITIONS.find(
    (row) => row.to === status && row.actors.includes(viewer)
  );
  if (!transition) throw commonRefusals.forbidden();
  return transition.action;
}

export function isOrderOpen({ status }: { status: OrderStatus }): boolean {
  return status !== 'delivered' && status !== 'cancelled';
}

import { commonRefusals } from '../http';

/** One row of a state table. */
export interface Transition<State extends string, Action extends string, Actor extends string> {
  from: State;
  action: Action;
  actors: readonly Actor[];
  to: State;
}

/** Returns the state that `action` leads to. Throws a refusal when the table has no such row. */
export function getNextState<State extends string, Action extends string, Actor extends string>(
  table: readonly Transition<State, Action, Actor>[],
  { from, action, actor }: NoInfer<{ from: State; action: Action; actor: Actor }>
): State {
  const permittedRows = table.filter((row) => row.action === action && row.actors.includes(actor));
  if (permittedRows.length === 0) throw commonRefusals.forbidden();

  const transition = permittedRows.find((row) => row.from === from);
  if (!transition) throw commonRefusals.invalidTransition();
  return transition.to;
}

/** Lists the actions that `actor` may take in the state `from`. */
export function listActions<State extends string, Action extends string, Actor extends string>(
  table: readonly Transition<State, Action, Actor>[],
  { from, actor }: NoInfer<{ from: State; actor: Actor }>
): Action[] {
  return table
    .filter((row) => row.from === from && row.actors.includes(actor))
    .map((row) => row.action);
}

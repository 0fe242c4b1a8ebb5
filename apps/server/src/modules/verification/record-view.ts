import { recordAudit } from '#modules/audit';
import { type Context, runTransaction } from '#platform';

export const IDENTITY_VIEW_ACTION = 'identity.view';

/** Records that an operator read a user's identity details. The user sees the time of each view. */
export function recordIdentityView(
  context: Context,
  view: { operatorId: string; subjectUserId: string }
): Promise<void> {
  const summary = { en: 'Viewed identity details', ar: 'اطّلاع على بيانات الهوية' };
  return runTransaction(context, (tx) =>
    recordAudit(tx, { ...view, action: IDENTITY_VIEW_ACTION, summary })
  );
}

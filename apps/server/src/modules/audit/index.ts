import type { Feature } from '#platform';

import { personalData } from './personal-data';

export { eraseAuditDetails } from './personal-data';
export { type AuditEvent, recordAudit } from './record-audit';

export const auditFeature: Feature = { personalData };

import { isolateText, type Language } from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';
import {
  type InboundFields,
  inboundRowSchema,
  inboundSheetImport,
} from '@qamariya/contracts/partner-network';
import { partnerRefusals } from '@qamariya/contracts/partners';
import { queueRefusals } from '@qamariya/contracts/queues';
import type { SheetEntry, SheetReport, SheetRowError } from '@qamariya/contracts/sheets';

import { recordAudit } from '#modules/audit';
import { getUser } from '#modules/identity';
import { getActivePartner, type PartnerRow } from '#modules/partners';
import {
  findInboundRemittances,
  hasSameDetails,
  type InboundDetails,
  recordInboundRemittance,
  type RemittanceRow,
} from '#modules/remittances';
import { buildSheetReport, readSheet, type SheetRow } from '#modules/sheets';
import { type RouteRequest, runTransaction, type Transaction } from '#platform';

type PlannedRow = SheetRow<InboundFields> & { outcome: 'create' | 'skip' };

/** Compares each row with the recorded remittances and with the rows above it. */
function planImport(
  rows: SheetRow<InboundFields>[],
  {
    recorded,
    operatorPhone,
    language,
  }: { recorded: RemittanceRow[]; operatorPhone: string; language: Language }
): { plannedRows: PlannedRow[]; conflicts: SheetRowError[] } {
  const detailsByReference = new Map<string | null, InboundDetails>(
    recorded.toReversed().map((row) => [row.partnerReference, row])
  );
  const plannedRows: PlannedRow[] = [];
  const conflicts: SheetRowError[] = [];

  for (const { line, value } of rows) {
    const known = detailsByReference.get(value.reference);
    if (known && hasSameDetails(known, value)) {
      plannedRows.push({ line, value, outcome: 'skip' });
    } else if (known) {
      conflicts.push({ line, message: partnerRefusals.referenceConflict().text[language] });
    } else if (value.receiverPhone === operatorPhone) {
      conflicts.push({ line, message: queueRefusals.ownCase().text[language] });
    } else {
      plannedRows.push({ line, value, outcome: 'create' });
      detailsByReference.set(value.reference, value);
    }
  }
  return { plannedRows, conflicts };
}

async function recordRows(
  tx: Transaction,
  rows: PlannedRow[],
  { partner, operatorId }: { partner: PartnerRow; operatorId: string }
): Promise<void> {
  for (const { value } of rows) await recordInboundRemittance(tx, partner.id, value);
  recordAudit(tx, {
    operatorId,
    action: 'inbound-remittances.import',
    summary: {
      en: `Imported a sheet from ${partner.name.en}. New remittances: ${rows.length}`,
      ar: `استيراد كشف من ${partner.name.ar}. الحوالات الجديدة: ${rows.length}`,
    },
    refId: partner.id,
  });
}

function describeRow({ line, outcome, value }: PlannedRow, language: Language): SheetEntry {
  const amount = formatMoney(value.amount, value.currency, language);
  return {
    line,
    outcome,
    title: value.receiverName,
    subtitle: `${amount} · ${isolateText(value.reference, language)}`,
  };
}

export async function importSheet({
  context,
  session,
  params,
  body,
  file,
  language,
}: RouteRequest<typeof inboundSheetImport>): Promise<SheetReport> {
  const { db } = context;
  const [partner, operator] = await Promise.all([
    getActivePartner(db, params.id),
    getUser(db, session.userId),
  ]);
  const { rows, errors } = await readSheet(file, {
    columns: inboundSheetImport.columns,
    rowSchema: inboundRowSchema,
    language,
  });

  const recorded = await findInboundRemittances(
    db,
    partner.id,
    rows.map(({ value }) => value.reference)
  );
  const { plannedRows, conflicts } = planImport(rows, {
    recorded,
    operatorPhone: operator.phone,
    language,
  });

  const newRows = plannedRows.filter(({ outcome }) => outcome === 'create');
  if (body.mode === 'import' && newRows.length > 0) {
    await runTransaction(context, (tx) =>
      recordRows(tx, newRows, { partner, operatorId: operator.id })
    );
  }
  return buildSheetReport(
    plannedRows.map((row) => describeRow(row, language)),
    [...errors, ...conflicts]
  );
}

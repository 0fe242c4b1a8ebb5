import { booksEndpoints } from '@qamariya/contracts/books';

import { defineRoute, type Feature } from '#platform';

import { dayTotalsSweep } from './day-totals-sweep';
import { createLedgerChecks } from './ledger-checks';
import { personalData } from './personal-data';
import {
  getDailyFigures,
  getIncome,
  getTillReport,
  getTrialBalance,
  listPartnerPositions,
} from './reports';
import { listSettlements, recordSettlement } from './settlements';
import { createStatementRoutes } from './statement-routes';

export { formatLedgerDifference, formatLedgerReport } from './format-report';
export { verifyLedger } from './verify-ledger';

export const dayTotalsFeature: Feature = { sweeps: [dayTotalsSweep], personalData };

export function createBooksFeature(features: readonly Feature[]): Feature {
  const checks = createLedgerChecks(features);
  return {
    routes: [
      ...createStatementRoutes(features.flatMap((feature) => feature.activitySources ?? [])),
      defineRoute(booksEndpoints.getDailyFigures, getDailyFigures),
      defineRoute(booksEndpoints.getTrialBalance, getTrialBalance),
      defineRoute(booksEndpoints.getIncome, getIncome),
      defineRoute(booksEndpoints.getTillReport, getTillReport),
      defineRoute(booksEndpoints.listPartnerPositions, listPartnerPositions),
      defineRoute(booksEndpoints.listSettlements, listSettlements),
      defineRoute(booksEndpoints.recordSettlement, recordSettlement),
      ...checks.routes,
    ],
    jobs: checks.jobs,
    sweeps: checks.sweeps,
  };
}

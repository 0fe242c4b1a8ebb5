import { addDays, getAdenDayStart } from '@qamariya/contracts/time';
import { and, type Column, gte, lt, type SQL } from 'drizzle-orm';

/** Matches rows whose timestamp `column` falls on the Asia/Aden calendar `date`. */
export function buildDateFilter(column: Column, date: string): SQL | undefined {
  return and(gte(column, getAdenDayStart(date)), lt(column, getAdenDayStart(addDays(date, 1))));
}

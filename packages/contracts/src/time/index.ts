import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Asia/Aden has no daylight saving time, so a fixed offset is exact. */
export const ADEN_OFFSET_MS = 3 * HOUR_MS;

/** An instant: an ISO 8601 string in JSON and a `Date` in a server handler. */
export const timestampSchema = z.codec(z.iso.datetime(), z.date(), {
  decode: (text) => new Date(text),
  encode: (date) => date.toISOString(),
});

/** A calendar date as YYYY-MM-DD. */
export const dateSchema = z.iso.date().refine((date) => date >= '1900' && date < '2200');

export function addMilliseconds(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

/** Returns the Asia/Aden calendar date of `instant` as YYYY-MM-DD. */
export function getAdenDate(instant: Date): string {
  return addMilliseconds(instant, ADEN_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the first instant of an Asia/Aden calendar date. */
export function getAdenDayStart(date: string): Date {
  return addMilliseconds(new Date(`${date}T00:00:00Z`), -ADEN_OFFSET_MS);
}

/** Returns the time of day in Asia/Aden as HH:mm. */
export function getAdenTime(instant: Date): string {
  return addMilliseconds(instant, ADEN_OFFSET_MS).toISOString().slice(11, 16);
}

export function addDays(date: string, dayCount: number): string {
  return getAdenDate(addMilliseconds(getAdenDayStart(date), dayCount * DAY_MS));
}

/** Returns the completed years between two YYYY-MM-DD dates. */
export function calculateAge(birthDate: string, today: string): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

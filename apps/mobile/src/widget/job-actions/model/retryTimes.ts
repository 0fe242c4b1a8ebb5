import {
  addDays,
  addMilliseconds,
  getAdenDate,
  getAdenDayStart,
  HOUR_MS,
  MINUTE_MS,
} from '@qamariya/contracts/time';

const MIN_DELAY_MS = 30 * MINUTE_MS;

/** The hours that are offered today, tomorrow and the day after, in Asia/Aden. */
const HOURS_BY_DAY = [[9, 11, 13, 16, 18, 20], [9, 13, 17], [9]];

/** Lists the times that a courier can choose for the next attempt, as ISO timestamps. */
export function listRetryTimes(now: Date): string[] {
  const times = HOURS_BY_DAY.flatMap((hours, dayOffset) => {
    const dayStart = getAdenDayStart(addDays(getAdenDate(now), dayOffset));
    return hours.map((hour) => addMilliseconds(dayStart, hour * HOUR_MS));
  });
  return times
    .filter((time) => time >= addMilliseconds(now, MIN_DELAY_MS))
    .map((time) => time.toISOString());
}

import 'dayjs/locale/ar';

import type { LocalizedText } from '@qamariya/contracts/language';
import { type Currency, formatMoney } from '@qamariya/contracts/money';
import {
  addDays,
  ADEN_OFFSET_MS,
  DAY_MS,
  getAdenDate,
  HOUR_MS,
  MINUTE_MS,
} from '@qamariya/contracts/time';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { defineMessages } from './defineMessages';
import { useLanguage } from './language';

dayjs.extend(utc);

const COMMA: LocalizedText = { en: ', ', ar: '، ' };

const useMessages = defineMessages({
  today: { en: 'Today', ar: 'اليوم' },
  yesterday: { en: 'Yesterday', ar: 'أمس' },
  tomorrow: { en: 'Tomorrow', ar: 'غداً' },
  timeAm: { en: '{{time}}\u00a0am', ar: '{{time}}\u00a0ص' },
  timePm: { en: '{{time}}\u00a0pm', ar: '{{time}}\u00a0م' },
  minutes: {
    en: { zero: 'under a minute', one: '1 min', other: '{{count}} min' },
    ar: {
      zero: 'أقل من دقيقة',
      one: 'دقيقة',
      two: 'دقيقتين',
      few: '{{count}} دقائق',
      many: '{{count}} دقيقة',
      other: '{{count}} دقيقة',
    },
  },
  hours: {
    en: { one: '1 h', other: '{{count}} h' },
    ar: {
      zero: 'أقل من ساعة',
      one: 'ساعة',
      two: 'ساعتين',
      few: '{{count}} ساعات',
      many: '{{count}} ساعة',
      other: '{{count}} ساعة',
    },
  },
  days: {
    en: { one: '1 day', other: '{{count}} days' },
    ar: {
      zero: 'أقل من يوم',
      one: 'يوم',
      two: 'يومين',
      few: '{{count}} أيام',
      many: '{{count}} يوماً',
      other: '{{count}} يوم',
    },
  },
});

/** An ISO timestamp, a YYYY-MM-DD date or epoch milliseconds. */
type TimeInput = string | number;

/** All times are shown in Asia/Aden, with Western digits. */
interface Formatters {
  formatMoney: (amount: number, currency?: Currency) => string;
  /** "7 Jan 2027", or another dayjs `pattern`. */
  formatDate: (time: TimeInput, pattern?: string) => string;
  /** "9:41" */
  formatTime: (time: TimeInput) => string;
  /** "7 Jan 2027, 9:41" */
  formatDateTime: (time: TimeInput) => string;
  /** "Today, 9:41" */
  formatRecent: (time: TimeInput) => string;
  /** "3 h". The Arabic form is the one that follows a preposition. */
  formatDuration: (milliseconds: number) => string;
  /** The duration from `time` until now. */
  formatElapsed: (time: TimeInput) => string;
  /** Joins the non-empty parts with the language's comma. */
  formatList: (parts: readonly (string | null | undefined)[]) => string;
}

export function useFormatters(): Formatters {
  const language = useLanguage();
  const t = useMessages();

  const formatDate: Formatters['formatDate'] = (time, pattern = 'D MMM YYYY') =>
    dayjs.utc(time).add(ADEN_OFFSET_MS).locale(language).format(pattern);
  const formatTime: Formatters['formatTime'] = (time) =>
    t(Number(formatDate(time, 'H')) < 12 ? 'timeAm' : 'timePm', { time: formatDate(time, 'h:mm') });
  const formatList: Formatters['formatList'] = (parts) =>
    parts.filter(Boolean).join(COMMA[language]);

  function formatDay(time: TimeInput): string {
    const date = getAdenDate(new Date(time));
    const today = getAdenDate(new Date());
    if (date === today) return t('today');
    if (date === addDays(today, -1)) return t('yesterday');
    if (date === addDays(today, 1)) return t('tomorrow');
    return formatDate(time, date.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : undefined);
  }

  function formatDuration(milliseconds: number): string {
    if (milliseconds >= DAY_MS) return t('days', { count: Math.floor(milliseconds / DAY_MS) });
    if (milliseconds >= HOUR_MS) return t('hours', { count: Math.floor(milliseconds / HOUR_MS) });
    return t('minutes', { count: Math.max(0, Math.floor(milliseconds / MINUTE_MS)) });
  }

  return {
    formatMoney: (amount, currency = 'YER') =>
      formatMoney(amount, currency, language).replace(' ', '\u00a0'),
    formatDate,
    formatTime,
    formatDateTime: (time) => formatList([formatDate(time), formatTime(time)]),
    formatRecent: (time) => formatList([formatDay(time), formatTime(time)]),
    formatDuration,
    formatElapsed: (time) => formatDuration(dayjs().diff(time)),
    formatList,
  };
}

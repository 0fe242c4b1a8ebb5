import { defineMessages } from '~/shared/i18n';

/** Durations that stand alone as the value of a setting. */
export const useQuantityLabels = defineMessages({
  days: {
    en: { one: '1 day', other: '{{count}} days' },
    ar: {
      zero: '0 يوم',
      one: 'يوم واحد',
      two: 'يومان',
      few: '{{count}} أيام',
      many: '{{count}} يوماً',
      other: '{{count}} يوم',
    },
  },
  hours: {
    en: { one: '1 hour', other: '{{count}} hours' },
    ar: {
      zero: '0 ساعة',
      one: 'ساعة واحدة',
      two: 'ساعتان',
      few: '{{count}} ساعات',
      many: '{{count}} ساعة',
      other: '{{count}} ساعة',
    },
  },
  minutes: {
    en: { one: '1 minute', other: '{{count}} minutes' },
    ar: {
      zero: '0 دقيقة',
      one: 'دقيقة واحدة',
      two: 'دقيقتان',
      few: '{{count}} دقائق',
      many: '{{count}} دقيقة',
      other: '{{count}} دقيقة',
    },
  },
});

import { defineMessages } from '~/shared/i18n';

export const useCoverageMessages = defineMessages({
  freeDelivery: { en: 'Free delivery to {{destination}}', ar: 'توصيل مجاني إلى {{destination}}' },
  paidDelivery: {
    en: 'Delivery to {{destination}} for {{fee}}',
    ar: 'التوصيل إلى {{destination}} بـ {{fee}}',
  },
  notServed: {
    en: 'No delivery to {{destination}} yet',
    ar: 'التوصيل إلى {{destination}} غير متاح حالياً',
  },
  route: { en: '{{origin}} to {{destination}}', ar: 'من {{origin}} إلى {{destination}}' },
  localRoute: { en: 'Within {{origin}}', ar: 'داخل {{origin}}' },
  usualDays: {
    en: { one: 'Usually within a day', other: 'Usually within {{count}} days' },
    ar: {
      zero: 'يصل عادةً في اليوم نفسه',
      one: 'يصل عادةً خلال يوم',
      two: 'يصل عادةً خلال يومين',
      few: 'يصل عادةً خلال {{count}} أيام',
      many: 'يصل عادةً خلال {{count}} يوماً',
      other: 'يصل عادةً خلال {{count}} يوم',
    },
  },
});

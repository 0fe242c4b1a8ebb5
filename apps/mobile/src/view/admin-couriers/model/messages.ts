import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  cashToCollect: { en: 'Cash still to collect', ar: 'نقد قيد التحصيل' },
  receiveCash: { en: 'Receive cash', ar: 'استلام العهدة' },
  countedAmount: { en: 'Cash counted', ar: 'المبلغ المستلم' },
  handInDescription: { en: 'Receive {{amount}} from a courier', ar: 'استلام {{amount}} من مندوب' },
  changeLimit: { en: 'Change the limit', ar: 'تعديل السقف' },
  cashLimit: { en: 'Cash limit', ar: 'سقف العهدة النقدية' },
  limitHint: {
    en: 'It covers cash in hand and open cash jobs together',
    ar: 'يشمل العهدة الحالية والطلبات النقدية المفتوحة معاً',
  },
  suspend: { en: 'Suspend', ar: 'إيقاف المندوب' },
  suspendHint: {
    en: 'The courier will read this. Jobs that are not picked up go to others.',
    ar: 'سيصل السبب إلى المندوب، وتُنقل مهامه التي لم يستلمها إلى غيره.',
  },
  reinstate: { en: 'Reinstate', ar: 'إعادة التفعيل' },
  courierList: { en: 'Courier list', ar: 'قائمة المندوبين' },
});

import { defineMessages } from '~/shared/i18n';

export const useProviderMessages = defineMessages({
  provider: { en: 'Provider', ar: 'الشركة' },
  number: { en: 'Number', ar: 'الرقم' },
  bundle: { en: 'Bundle', ar: 'الباقة' },
  providerRef: { en: "Provider's reference", ar: 'مرجع الشركة' },
  kind: { en: 'Type', ar: 'النوع' },
  mobile: { en: 'Mobile', ar: 'جوال' },
  fixed_line: { en: 'Fixed line', ar: 'هاتف ثابت' },
  internet: { en: 'Internet', ar: 'إنترنت' },
  combo: { en: 'Calls and data', ar: 'مكالمات وإنترنت' },
  data: { en: 'Data', ar: 'إنترنت' },
  calls: { en: 'Calls', ar: 'مكالمات' },
  validity: {
    en: { one: '1 day', other: '{{count}} days' },
    ar: {
      zero: 'لأقل من يوم',
      one: 'لمدة يوم',
      two: 'لمدة يومين',
      few: 'لمدة {{count}} أيام',
      many: 'لمدة {{count}} يوماً',
      other: 'لمدة {{count}} يوم',
    },
  },
});

import type { Provider } from '@qamariya/contracts/billing';

/** Area codes 01 to 07 with six digits. Some Sana'a numbers have seven. */
const FIXED_LINE_PATTERNS = [
  '01xxxxxx',
  '01xxxxxxx',
  '02xxxxxx',
  '03xxxxxx',
  '04xxxxxx',
  '05xxxxxx',
  '06xxxxxx',
  '07xxxxxx',
];

const DEFINITIONS: Pick<Provider, 'id' | 'name' | 'kind' | 'patterns'>[] = [
  {
    id: 'yemen-mobile',
    name: { en: 'Yemen Mobile', ar: 'يمن موبايل' },
    kind: 'mobile',
    patterns: ['77xxxxxxx', '78xxxxxxx'],
  },
  { id: 'sabafon', name: { en: 'Sabafon', ar: 'سبأفون' }, kind: 'mobile', patterns: ['71xxxxxxx'] },
  { id: 'you', name: { en: 'YOU', ar: 'يو' }, kind: 'mobile', patterns: ['73xxxxxxx'] },
  { id: 'y', name: { en: 'Y', ar: 'واي' }, kind: 'mobile', patterns: ['70xxxxxxx'] },
  {
    id: 'fixed-line',
    name: { en: 'Fixed line', ar: 'الهاتف الثابت' },
    kind: 'fixed_line',
    patterns: FIXED_LINE_PATTERNS,
  },
  {
    id: 'yemen-net',
    name: { en: 'YemenNet ADSL', ar: 'يمن نت' },
    kind: 'internet',
    patterns: FIXED_LINE_PATTERNS,
  },
  {
    id: 'yemen-4g',
    name: { en: 'Yemen 4G', ar: 'يمن فورجي' },
    kind: 'internet',
    patterns: ['10xxxxxxx'],
  },
  {
    id: 'aden-net',
    name: { en: 'Aden Net', ar: 'عدن نت' },
    kind: 'internet',
    patterns: ['79xxxxxxx'],
  },
];

export const BUILT_IN_PROVIDERS: Provider[] = DEFINITIONS.map((definition) => ({
  ...definition,
  minAmount: 1,
  maxAmount: 5_000_000,
  active: true,
}));

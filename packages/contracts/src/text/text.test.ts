import { describe, expect, it } from 'vitest';

import {
  createTextSchema,
  getFirstName,
  isSameName,
  isShortenedName,
  maskName,
  normalizeTrackingCode,
  parsePhone,
} from '.';

describe('isSameName', () => {
  it.each([
    ['hamza above', 'أنور قاسم', 'انور قاسم'],
    ['hamza below', 'إسماعيل', 'اسماعيل'],
    ['madda and teh marbuta', 'آسية', 'اسيه'],
    ['final hamza', 'أسماء', 'اسما'],
    ['alef maksura', 'مصطفى', 'مصطفي'],
    ['diacritics and tatweel', 'سَعِيد', 'سعـــيد'],
    ['spaces', 'عبد الرحمن', 'عبدالرحمن'],
    ['Persian letters', 'زکی', 'زكي'],
    ['Urdu letters', 'فاطمہ', 'فاطمة'],
    ['presentation forms', '\ufee3\ufea4\ufee4\ufeaa', 'محمد'],
    ['direction marks', '\u200fهدى\u00a0 عمر\u202c', 'هدى عمر'],
    ['lineage words', 'هدى بنت عمر', 'هدى عمر'],
    ['case and punctuation', 'HUDA Al-Sabri', 'huda alsabri'],
  ])('ignores %s', (_kind, first, second) => {
    expect(isSameName(first, second)).toBe(true);
  });

  it.each([
    ['حسن', 'حسين'],
    ['حامد', 'حمود'],
    ['سمير', 'سميرة'],
    ['صالح ناصر', 'ناصر صالح'],
    ['صالح', 'صالح ناصر'],
    ['!!!', '???'],
  ])('distinguishes %s from %s', (first, second) => {
    expect(isSameName(first, second)).toBe(false);
  });
});

describe('isShortenedName', () => {
  const fullName = 'عبد الله صالح أحمد العمري';

  it.each(['عبدالله العمري', 'عبد الله صالح', 'عبدالله احمد العمري'])('accepts %s', (typedName) => {
    expect(isShortenedName(typedName, fullName)).toBe(true);
  });

  it.each([
    ['سالم با وزير', 'سالم أحمد باوزير'],
    ['Abdel Rahman Saleh', 'Abdelrahman Ali Saleh'],
  ])('accepts the spaced compound in %s', (typedName, compoundName) => {
    expect(isShortenedName(typedName, compoundName)).toBe(true);
  });

  it('rejects a compound first name alone', () => {
    expect(isShortenedName('أمة الرحمن', 'أمة الرحمن علي صالح')).toBe(false);
  });

  it.each(['عبد الله', 'صالح العمري', 'عبدالله العمري صالح', ''])('rejects "%s"', (typedName) => {
    expect(isShortenedName(typedName, fullName)).toBe(false);
  });
});

describe('maskName', () => {
  it.each([
    ['Salem Nasser Ahmed', 'Sal*** A***'],
    ['Ali O', 'Al*** ***'],
    ['علي صالح العمري', 'عل*** ع***'],
    ['مُحَمَّد', 'محم***'],
  ])('masks %s', (name, expected) => {
    expect(maskName(name)).toBe(expected);
  });
});

describe('parsePhone', () => {
  it.each([
    '733456789',
    '0733456789',
    '00967733456789',
    '967733456789',
    '+967 0733456789',
    '٧٣٣٤٥٦٧٨٩',
    '۷۳۳۴۵۶۷۸۹',
    ' 733\u200f456-789 ',
  ])('parses %s as a Yemeni number', (text) => {
    expect(parsePhone(text)).toBe('+967733456789');
  });

  it('keeps a foreign country code', () => {
    expect(parsePhone('+966 55 765 4321')).toBe('+966557654321');
  });

  it.each(['73345', 'call 733456789', ''])('rejects "%s"', (text) => {
    expect(parsePhone(text)).toBeUndefined();
  });
});

describe('normalizeTrackingCode', () => {
  it.each(['h8n3r w45pb', 'H٨N٣R-W٤٥PB', '\u2066H8N3R W45PB\u2069'])('normalizes %s', (text) => {
    expect(normalizeTrackingCode(text)).toBe('H8N3RW45PB');
  });
});

describe('createTextSchema', () => {
  const schema = createTextSchema({ max: 20 });

  it('cleans pasted text', () => {
    expect(schema.parse(' \u200fإيجار\u00a0 البيت ')).toBe('إيجار البيت');
  });

  it('accepts emoji', () => {
    expect(schema.parse('عيد 🎉')).toBe('عيد 🎉');
  });

  it.each(['a\u0000b', 'a\ud800b', '   '])('rejects %j', (text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});

describe('getFirstName', () => {
  it.each([
    ['Fatima Ali Hassan', 'Fatima'],
    ['عبد الرحمن محمد', 'عبد الرحمن'],
    ['نور الدين سعيد', 'نور الدين'],
  ])('shortens %s to %s', (name, expected) => {
    expect(getFirstName(name)).toBe(expected);
  });
});

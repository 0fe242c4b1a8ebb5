import { describe, expect, it } from 'vitest';

import { matchAccountNo, suggestProviders } from './account-number';

const mobile = { patterns: ['77xxxxxxx', '78xxxxxxx'] };
const fixedLine = { patterns: ['01xxxxxx', '07xxxxxx'] };
const wireless = { patterns: ['10xxxxxxx'] };
const providers = [mobile, fixedLine, wireless];

describe('matchAccountNo', () => {
  it.each([
    '771234567',
    '0771234567',
    '00967771234567',
    '+967 0771234567',
    '967-77-123-4567',
    '٧٧١٢٣٤٥٦٧',
    '771\u200f234567',
  ])('reads %j as a mobile number', (text) => {
    expect(matchAccountNo(mobile, text)).toBe('771234567');
  });

  it.each(['01234567', '(01) 234-567', '01/234567', '+967 1 234567'])(
    'reads %j as a fixed line',
    (text) => {
      expect(matchAccountNo(fixedLine, text)).toBe('01234567');
    }
  );

  it.each(['77123456', '7712345678', '711234567', '77xxxxxxx', '+966771234567', ''])(
    'rejects %j',
    (text) => {
      expect(matchAccountNo(mobile, text)).toBeUndefined();
    }
  );

  it('does not read an incomplete mobile number as a fixed line', () => {
    expect(matchAccountNo(fixedLine, '7712345')).toBeUndefined();
  });
});

describe('suggestProviders', () => {
  it.each([
    ['', providers],
    ['٧٨', [mobile]],
    ['012', [fixedLine]],
    ['10', [wireless]],
    ['+967 771 234 567', [mobile]],
    ['55', []],
  ])('narrows the providers for %j', (text, expectedProviders) => {
    expect(suggestProviders(providers, text)).toEqual(expectedProviders);
  });
});

import { z } from 'zod';

import { idParamsSchema } from '../http';
import { CURRENCIES, type Currency, CURRENCY_NAMES, CURRENCY_SYMBOLS } from '../money';
import { defineSheetImport } from '../sheets';
import { foldText, phoneSchema } from '../text';
import { rejectValue } from '../validation';
import { convertAmountField, referenceSchema, typedInboundFieldsSchema } from './inbound';

const CURRENCY_ALIASES: Record<Currency, string[]> = {
  YER: ['YR', 'Yemeni riyal', 'يمني'],
  USD: ['$', 'US$', 'dollar', 'أمريكي'],
  SAR: ['SR', 'Saudi rial', 'سعودي'],
};

/** Drops the article ال, case, spacing and punctuation. */
function foldCurrencyName(name: string): string {
  return foldText(name).replace(/(^|\s)ال|[\s\p{P}]/gu, '');
}

const CURRENCIES_BY_NAME = new Map(
  CURRENCIES.flatMap((currency) =>
    [
      ...Object.values(CURRENCY_SYMBOLS[currency]),
      ...Object.values(CURRENCY_NAMES[currency]),
      ...CURRENCY_ALIASES[currency],
    ].map((name) => [foldCurrencyName(name), currency])
  )
);

/** Undoes the number format that a spreadsheet gives an identifier, as in 48,213 or 48213.00. */
const identifierCellSchema = z
  .string()
  .overwrite((text) =>
    /^\d[\d,]*$|^\d[\d,]*\.00?$/.test(text) ? text.replace(/,|\.00?$/g, '') : text
  );

const currencyCellSchema = z
  .string()
  .max(40)
  .transform(
    (text, payload) =>
      CURRENCIES_BY_NAME.get(foldCurrencyName(text)) ??
      rejectValue(payload, {
        en: 'Say which currency this is: YER, SAR or USD',
        ar: 'حدّد العملة: ريال يمني أو ريال سعودي أو دولار',
      })
  );

export const inboundRowSchema = typedInboundFieldsSchema
  .extend({
    reference: identifierCellSchema.pipe(referenceSchema),
    receiverPhone: identifierCellSchema.pipe(phoneSchema),
    currency: currencyCellSchema,
  })
  .transform(convertAmountField);

export const inboundSheetImport = defineSheetImport({
  path: '/admin/partners/:id/inbound-sheet',
  summary: 'Preview or import a sheet of remittances from a partner',
  access: 'operator',
  params: idParamsSchema,
  columns: {
    reference: {
      label: { en: 'Reference', ar: 'رقم المرجع' },
      aliases: [
        'Ref',
        'Ref no',
        'Reference no',
        'Reference number',
        'Remittance number',
        'المرجع',
        'الرقم المرجعي',
        'رقم الحوالة',
      ],
    },
    senderName: {
      label: { en: 'Sender name', ar: 'اسم المرسل' },
      aliases: ['Sender', 'Sender’s name', 'Remitter', 'المرسل', 'المحوّل', 'اسم المحوّل'],
    },
    receiverName: {
      label: { en: 'Receiver name', ar: 'اسم المستلم' },
      aliases: [
        'Receiver',
        'Receiver’s name',
        'Recipient',
        'Beneficiary',
        'Beneficiary name',
        'المستلم',
        'المستفيد',
        'اسم المستفيد',
      ],
    },
    receiverPhone: {
      label: { en: 'Receiver phone', ar: 'هاتف المستلم' },
      aliases: [
        'Phone',
        'Phone number',
        'Mobile',
        'Beneficiary phone',
        'الهاتف',
        'رقم الهاتف',
        'الجوال',
        'رقم الجوال',
        'التلفون',
        'رقم المستلم',
        'جوال المستلم',
        'هاتف المستفيد',
        'جوال المستفيد',
      ],
    },
    amount: { label: { en: 'Amount', ar: 'المبلغ' }, aliases: ['مبلغ الحوالة'] },
    currency: { label: { en: 'Currency', ar: 'العملة' }, aliases: ['CCY', 'عملة الحوالة'] },
  },
});

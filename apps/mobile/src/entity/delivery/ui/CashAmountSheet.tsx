import {
  createTypedAmountSchema,
  CURRENCY_SYMBOLS,
  formatAmount,
  formatMoney,
  MAX_AMOUNT,
} from '@qamariya/contracts/money';
import { describeIssue } from '@qamariya/contracts/validation';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { FormTextField, useZodForm } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { ErrorBanner, SubmitFooter } from '~/shared/query';
import { Button, Sheet } from '~/shared/ui';

interface AmountLimits {
  maxAmount?: number;
  allowZero?: boolean;
}

interface CashAmountSheetProps extends AmountLimits {
  title: string;
  subtitle?: string;
  label: string;
  hint?: string;
  confirmLabel: string;
  initialAmount: number;
  /** The mutation that `onSubmit` starts. */
  action: { error: unknown; isPending: boolean };
  worksOffline?: boolean;
  onSubmit: (amount: number) => unknown;
  onClose: () => void;
  /** Further fields, above the amount. */
  children?: ReactNode;
}

function createFormSchema({
  maxAmount = MAX_AMOUNT,
  allowZero,
}: AmountLimits): z.ZodType<{ amount: number }, { amount: string }> {
  return z.object({
    amount: createTypedAmountSchema('YER', { allowZero }).refine(
      (amount) => amount <= maxAmount,
      describeIssue({
        en: `Enter at most ${formatMoney(maxAmount, 'YER', 'en')}`,
        ar: `يجب ألا يزيد المبلغ على ${formatMoney(maxAmount, 'YER', 'ar')}`,
      })
    ),
  });
}

/** Asks for one amount in YER. */
export function CashAmountSheet({
  title,
  subtitle,
  label,
  hint,
  confirmLabel,
  initialAmount,
  action,
  worksOffline,
  onSubmit,
  onClose,
  children,
  ...limits
}: CashAmountSheetProps): ReactNode {
  const language = useLanguage();
  const form = useZodForm(createFormSchema(limits), { amount: formatAmount(initialAmount, 'YER') });
  const submitAmount = form.handleSubmit(({ amount }) => onSubmit(amount));

  const footer = worksOffline ? (
    <>
      <ErrorBanner error={action.error} />
      <Button label={confirmLabel} loading={action.isPending} onPress={submitAmount} />
    </>
  ) : (
    <SubmitFooter label={confirmLabel} action={action} onPress={submitAmount} />
  );

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose} footer={footer}>
      {children}
      <FormTextField
        control={form.control}
        name="amount"
        label={label}
        hint={hint}
        inputMode="numeric"
        selectTextOnFocus
        trailing={CURRENCY_SYMBOLS.YER[language]}
      />
    </Sheet>
  );
}

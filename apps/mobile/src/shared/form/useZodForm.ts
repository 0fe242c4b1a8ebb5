import { zodResolver } from '@hookform/resolvers/zod';
import { createErrorMap } from '@qamariya/contracts/validation';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useLanguage } from '~/shared/i18n';

/** A form validated by a contract's schema, with the messages that the server would give. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>
): UseFormReturn<Input, unknown, Output> {
  const resolver = zodResolver(schema, { error: createErrorMap(useLanguage()) });
  return useForm<Input, unknown, Output>({ resolver, defaultValues });
}

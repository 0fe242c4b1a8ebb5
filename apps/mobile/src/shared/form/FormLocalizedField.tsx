import { LANGUAGES, type LocalizedText } from '@qamariya/contracts/language';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldPathByValue, FieldValues } from 'react-hook-form';

import type { TextFieldProps } from '~/shared/ui';

import { FormTextField } from './FormField';
import { useMessages } from './messages';

interface FormLocalizedFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, LocalizedText>;
}

/** One text field per language, for a value of `createLocalizedInputSchema`. */
export function FormLocalizedField<Values extends FieldValues, Output>({
  name,
  label,
  ...props
}: FormLocalizedFieldProps<Values, Output>): ReactNode {
  const t = useMessages();
  return LANGUAGES.map((language) => (
    <FormTextField
      key={language}
      {...props}
      name={`${name}.${language}` as FieldPath<Values>}
      label={t(language === 'ar' ? 'inArabic' : 'inEnglish', { label })}
    />
  ));
}

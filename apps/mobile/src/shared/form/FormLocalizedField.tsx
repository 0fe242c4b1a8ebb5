import { LANGUAGES, type LocalizedText } from '@qamariya/contracts/language';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldPathByValue, FieldValues } from 'react-hook-form';

import type { TextFieldProps } from '~/shared/ui';

import { FormTextField } from './FormField';
import { useMessages } from './messages';

const DIRECTION_STYLES = {
  ar: { textAlign: 'right', writingDirection: 'rtl' },
  en: { textAlign: 'left', writingDirection: 'ltr' },
} as const;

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
      style={DIRECTION_STYLES[language]}
      name={`${name}.${language}` as FieldPath<Values>}
      label={t(language === 'ar' ? 'inArabic' : 'inEnglish', { label })}
    />
  ));
}

import type { ReactElement, ReactNode } from 'react';
import {
  type Control,
  Controller,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '~/shared/ui';

interface FieldLocation<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Binds any control that takes `value`, `onChange` and `error` to a form. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  children,
  ...location
}: FieldLocation<Values, Name, Output> & {
  children: (field: BoundField<FieldPathValue<Values, Name>>) => ReactElement;
}): ReactNode {
  return (
    <Controller
      {...location}
      render={({ field, fieldState }) =>
        children({ value: field.value, onChange: field.onChange, error: fieldState.error?.message })
      }
    />
  );
}

/** A `TextField` bound to a form. It takes focus when it is the first invalid field. */
export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...props
}: FieldLocation<Values, Name, Output> & TextFieldProps): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          inputRef={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message ?? props.error}
        />
      )}
    />
  );
}

import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countCharacters } from '../../utils/text';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Take `minLength` and `maxLength` from `useConfig()`, so that the server's rule is the only one. */
  minLength?: number;
  /** Returns the message of a further error, if there is one. */
  validate?: (text: string) => string | undefined;
}

/** A `TextField` bound to a react-hook-form field, with its length rules. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  minLength = 0,
  validate,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { maxLength = Infinity } = props;

  function findError(text: string): string | undefined {
    const length = countCharacters(text);
    if (length < minLength)
      return length === 0 ? t('common.required') : t('common.tooShort', { count: minLength });
    if (length > maxLength) return t('common.tooLong', { count: maxLength });
    return validate?.(text);
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: findError } });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}

import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toRefusal } from '../services/api/errors';

/** Returns a function that shows a failed request at `fieldName` if the server named it, else at `root`. */
export function useFormFailure<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  fieldName: FieldPath<Values>,
): (error: unknown) => void {
  const { t } = useTranslation();
  return (error) => {
    const { code, fields } = toRefusal(error);
    setError(fields.includes(fieldName) ? fieldName : 'root', { message: t(`errors.${code}`) });
  };
}

import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../../services/api/errors';

interface DisplayNameForm extends Pick<
  UseFormReturn<{ displayName: string }>,
  'control' | 'handleSubmit'
> {
  typedName: string;
  isDirty: boolean;
  /** Shows `error` at the field if it is the word filter's, and ignores any other error. */
  showNameError: (error: unknown) => void;
}

export function useDisplayNameForm(initialName: string): DisplayNameForm {
  const { t } = useTranslation();
  const { control, handleSubmit, formState, setError } = useForm({
    defaultValues: { displayName: initialName },
  });
  return {
    control,
    handleSubmit,
    typedName: useWatch({ control, name: 'displayName' }).trim(),
    isDirty: formState.isDirty,
    showNameError(error) {
      if (getFailureCode(error) === 'text_not_allowed')
        setError('displayName', { message: t('account.nameNotAllowed') });
    },
  };
}

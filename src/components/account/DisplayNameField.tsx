import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../hooks/useConfig';
import { FormTextField } from '../common/FormTextField';

interface DisplayNameFieldProps {
  control: Control<{ displayName: string }>;
  onSubmit: () => void;
}

export function DisplayNameField({ control, onSubmit }: DisplayNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const { minDisplayNameLength, maxDisplayNameLength } = useConfig().user;
  return (
    <FormTextField
      control={control}
      name="displayName"
      label={t('account.displayName')}
      hint={t('account.displayNameHint')}
      minLength={minDisplayNameLength}
      maxLength={maxDisplayNameLength}
      autoCapitalize="words"
      autoComplete="nickname"
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}

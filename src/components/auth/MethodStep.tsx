import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendCode } from '../../hooks/auth/useSendCode';
import type { SignInFlow } from '../../hooks/auth/useSignInFlow';
import { getFailureCode } from '../../services/api/errors';
import { isEmailAddress } from '../../services/auth/isEmailAddress';
import { FailureNotice } from '../account/FailureNotice';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Column } from '../common/Layout';
import { Screen } from '../common/Screen';
import { PageHeading } from '../onboarding/PageHeading';
import { Scene } from '../onboarding/Scene';
import { Skyline } from '../onboarding/Skyline';
import { AppleSignInButton } from './AppleSignInButton';

export function MethodStep({
  flow,
  email = '',
}: {
  flow: SignInFlow;
  email?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendCode = useSendCode();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email } });

  function showSendError(error: unknown): void {
    const code = getFailureCode(error);
    const message = t(code === 'validation_failed' ? 'auth.emailInvalid' : `errors.${code}`);
    setError('email', { message });
  }

  const submitEmail = handleSubmit((values) => {
    // The return key stays enabled during a request, and each request sends a mail.
    if (sendCode.isPending) return;
    const address = values.email.trim();
    sendCode.mutate(address, {
      onSuccess: () => flow.showStep({ name: 'code', email: address }),
      onError: showSendError,
    });
  });

  return (
    <Screen header="floating" title={t('common.signIn')} hero={<Scene background={<Skyline />} />}>
      <PageHeading title={t('auth.title')} message={t('auth.message')} />
      {flow.failureCode && <FailureNotice code={flow.failureCode} />}
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        minLength={1}
        validate={(text) => (isEmailAddress(text) ? undefined : t('auth.emailInvalid'))}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitEmail()}
      />
      <Column gap="sm">
        <Button
          label={t('auth.sendCode')}
          isLoading={sendCode.isPending}
          onPress={() => void submitEmail()}
        />
        <AppleSignInButton
          isSigningIn={flow.isPending}
          onCredential={(credential) => flow.signIn({ credential })}
        />
        <Button
          label={t('auth.browseAsGuest')}
          variant="plain"
          onPress={() => navigation.goBack()}
        />
      </Column>
    </Screen>
  );
}

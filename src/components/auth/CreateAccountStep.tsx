import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisplayNameForm } from '../../hooks/account/useDisplayNameForm';
import type { SignInFlow } from '../../hooks/auth/useSignInFlow';
import { useLocale } from '../../hooks/useFormatter';
import type { SignInCredential } from '../../services/auth/requestSession';
import { DisplayNameField } from '../account/DisplayNameField';
import { FailureNotice } from '../account/FailureNotice';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { PageHeading } from '../onboarding/PageHeading';
import { LegalRow } from '../settings/LegalRow';

interface CreateAccountStepProps {
  flow: SignInFlow;
  credential: SignInCredential;
}

export function CreateAccountStep({ flow, credential }: CreateAccountStepProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const isEmail = 'code' in credential;
  const { control, handleSubmit, typedName, showNameError } = useDisplayNameForm(
    isEmail ? '' : (credential.fullName ?? ''),
  );
  const submitName = handleSubmit(({ displayName }) => {
    if (flow.isPending) return;
    flow.signIn({ credential, signUp: { displayName, locale } }, { onError: showNameError });
  });
  const failureCode = flow.failureCode === 'text_not_allowed' ? null : flow.failureCode;
  const hasExpired = failureCode === 'code_invalid' || failureCode === 'apple_token_invalid';

  return (
    <Screen
      header="close"
      footer={
        <>
          <Text variant="caption" color="textSecondary" isCentered>
            {t('auth.termsNote')}
          </Text>
          <Button
            label={t('auth.createAccount')}
            isLoading={flow.isPending}
            onPress={() => void submitName()}
          />
        </>
      }
    >
      <Column align="center">
        <Avatar person={{ displayName: typedName, avatarUrl: null }} size={88} />
      </Column>
      <PageHeading
        title={t('auth.createTitle')}
        message={
          isEmail ? t('auth.noAccountFor', { email: credential.email }) : t('auth.noAppleAccount')
        }
      />
      {hasExpired ? (
        <Notice
          tone="danger"
          icon="timer-sand-complete"
          title={t('auth.expired')}
          onPress={() => flow.showStep({ name: 'method', email: isEmail ? credential.email : '' })}
        />
      ) : (
        failureCode && <FailureNotice code={failureCode} />
      )}
      <DisplayNameField control={control} onSubmit={() => void submitName()} />
      <Button
        label={t('auth.haveAccount')}
        variant="plain"
        isCompact
        onPress={() => flow.showStep({ name: 'method' })}
      />
      <ListGroup>
        <LegalRow document="terms" />
        <LegalRow document="privacy" />
      </ListGroup>
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { FONTS } from '../../constants/theme';
import type { SignInFlow } from '../../hooks/auth/useSignInFlow';
import { Button } from '../common/Button';
import { Illustration } from '../common/Illustration';
import { Column } from '../common/Layout';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';
import { PageHeading } from '../onboarding/PageHeading';
import { ResendButton } from './ResendButton';

/** Keyboards without Telex, which would turn the "AS" of a code into "Á". */
const CODE_KEYBOARD = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';
const CODE_PLACEHOLDER = '--------';

interface CodeStepProps {
  flow: SignInFlow;
  email: string;
  /** The code of the link that opened the app. */
  code?: string;
}

export function CodeStep({ flow, email, code: linkCode }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState(linkCode ?? '');
  const isEmpty = code.trim() === '';

  function changeCode(text: string): void {
    setCode(text);
    flow.clearFailure();
  }

  function submitCode(): void {
    if (!isEmpty && !flow.isPending) flow.signIn({ credential: { email, code } });
  }

  return (
    <Screen
      header="close"
      footer={
        <Button
          label={t(isEmpty ? 'auth.enterCode' : 'common.continue')}
          isDisabled={isEmpty}
          isLoading={flow.isPending}
          onPress={submitCode}
        />
      }
    >
      <Column align="center">
        <Illustration icon="email-fast" hue="blue" scale={0.75} />
      </Column>
      <PageHeading title={t('auth.codeTitle')} message={t('auth.codeMessage', { email })} />
      <TextField
        label={t('auth.code')}
        value={code}
        placeholder={CODE_PLACEHOLDER}
        error={flow.failureCode ? t(`errors.${flow.failureCode}`) : undefined}
        keyboardType={CODE_KEYBOARD}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        style={styles.code}
      />
      <Column>
        <ResendButton email={email} isInitiallyDelayed={linkCode === undefined} />
        <Button
          label={t('auth.changeEmail')}
          variant="plain"
          isCompact
          onPress={() => flow.showStep({ name: 'method', email })}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: FONTS.bold,
    fontSize: 26,
    letterSpacing: 6,
    textAlign: 'center',
  },
});

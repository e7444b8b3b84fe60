import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeStep } from '../../components/auth/CodeStep';
import { CreateAccountStep } from '../../components/auth/CreateAccountStep';
import { MethodStep } from '../../components/auth/MethodStep';
import { VisibilityStep } from '../../components/auth/VisibilityStep';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useResumeAction } from '../../hooks/auth/useResumeAction';
import { useSignInFlow } from '../../hooks/auth/useSignInFlow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/routes';
import type { EmailCredential } from '../../services/auth/requestSession';
import { showToast } from '../../utils/toast';

/** A signed-in user sees no sign-in step, so a link never replaces their session with another. */
export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement | null {
  const { t } = useTranslation();
  const { sessionStore } = useRuntime();
  const user = useCurrentUser();
  const isComplete = useIsFocused() && user?.hasChosenVisibility === true;
  const name = user?.displayName;

  useResumeAction('afterSignIn', () => sessionStore.getState().session !== null);
  useEffect(() => {
    if (!isComplete) return;
    showToast('success', t('auth.signedInAs', { name }));
    navigation.goBack();
  }, [isComplete, name, navigation, t]);

  // The key restarts the steps when a link arrives while this screen is open.
  if (!user) return <SignInSteps key={route.params?.code} link={route.params ?? {}} />;
  return user.hasChosenVisibility ? null : <VisibilityStep />;
}

function SignInSteps({ link }: { link: Partial<EmailCredential> }): ReactElement {
  const flow = useSignInFlow(link);
  const { step } = flow;
  switch (step.name) {
    case 'method':
      return <MethodStep flow={flow} email={step.email} />;
    case 'code':
      return <CodeStep flow={flow} email={step.email} code={step.code} />;
    case 'createAccount':
      return <CreateAccountStep flow={flow} credential={step.credential} />;
  }
}

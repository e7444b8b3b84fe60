import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { SignInCredential } from '../../services/auth/requestSession';
import { showToast } from '../../utils/toast';
import { Button } from '../common/Button';

interface AppleSignInButtonProps {
  isSigningIn: boolean;
  onCredential: (credential: SignInCredential) => void;
}

/** Renders nothing on a phone without Sign in with Apple. */
export function AppleSignInButton({
  isSigningIn,
  onCredential,
}: AppleSignInButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { appleSignIn } = useRuntime().services;
  const { data: isAvailable } = useQuery({
    queryKey: ['isAppleSignInAvailable'],
    queryFn: () => appleSignIn.isAvailable(),
  });
  const { mutate, isPending } = useMutation({
    retry: false,
    meta: { isErrorHandled: true },
    mutationFn: (nonce: string) => appleSignIn.requestCredential(nonce),
    onSuccess: (credential, nonce) => credential && onCredential({ ...credential, nonce }),
    onError: () => showToast('error', t('errors.apple_token_invalid')),
  });
  const requestCredential = (): void => mutate(randomUUID());

  if (!isAvailable) return null;
  if (isPending || isSigningIn)
    return (
      <Button label={t('auth.signingIn')} variant="neutral" isLoading onPress={requestCredential} />
    );
  return <appleSignIn.Button scheme={scheme} onPress={requestCredential} />;
}

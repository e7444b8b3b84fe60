import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendCode } from '../../hooks/auth/useSendCode';
import { useNow } from '../../hooks/useNow';
import { getFailureCode } from '../../services/api/errors';
import { showToast } from '../../utils/toast';
import { Button } from '../common/Button';

/** Mail takes a moment to arrive, and the server sends only a few an hour. */
const RESEND_DELAY_MS = 30_000;

interface ResendButtonProps {
  email: string;
  /** True when a code was sent just before this button appeared. */
  isInitiallyDelayed: boolean;
}

export function ResendButton({ email, isInitiallyDelayed }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow(1000);
  const [enabledAt, setEnabledAt] = useState(isInitiallyDelayed ? now + RESEND_DELAY_MS : 0);
  const { mutate, isPending } = useSendCode();
  const seconds = Math.ceil((enabledAt - now) / 1000);

  function resendCode(): void {
    mutate(email, {
      onSuccess() {
        setEnabledAt(now + RESEND_DELAY_MS);
        showToast('success', t('auth.resent'));
      },
      onError: (error) => showToast('error', t(`errors.${getFailureCode(error)}`)),
    });
  }

  return (
    <Button
      label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
      variant="plain"
      isCompact
      isDisabled={seconds > 0}
      isLoading={isPending}
      onPress={resendCode}
    />
  );
}

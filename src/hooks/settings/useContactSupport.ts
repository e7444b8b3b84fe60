import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { showToast } from '../../utils/toast';
import { useConfig } from '../useConfig';

/** Returns a function that starts a mail to the operator, or undefined while their address is unknown. */
export function useContactSupport(): (() => void) | undefined {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const { contactEmail: email } = useConfig();
  if (!email) return undefined;
  // Opening rejects on a phone without a mail app.
  return () =>
    void system
      .openUrl(`mailto:${email}`)
      .catch(() => showToast('info', t('settings.writeTo', { email })));
}

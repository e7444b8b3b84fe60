import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import { requestSignInCode } from '../../services/api/generated';
import { useLocale } from '../useFormatter';

/** Mails a sign-in code and link to an address. The caller shows the error. */
export function useSendCode(): UseMutationResult<unknown, Error, string> {
  const { client } = useRuntime();
  const locale = useLocale();
  return useMutation({
    // Each attempt may send a mail, and the server allows only a few an hour.
    retry: false,
    meta: { isErrorHandled: true },
    mutationFn: (email: string) => requestSignInCode({ client, body: { email, locale } }),
  });
}

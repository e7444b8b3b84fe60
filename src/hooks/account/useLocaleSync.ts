import { useEffect } from 'react';
import { useCurrentUser } from '../useCurrentUser';
import { useLocale } from '../useFormatter';
import { useIsOffline } from '../useIsOffline';
import { useUpdateProfile } from './useUpdateProfile';

/** Gives the account the app's language, in which the server writes mail and notifications. */
export function useLocaleSync(): void {
  const locale = useLocale();
  const accountLocale = useCurrentUser()?.locale;
  const isOffline = useIsOffline();
  const { mutate } = useUpdateProfile({ isErrorHandled: true });

  useEffect(() => {
    if (accountLocale && accountLocale !== locale && !isOffline) mutate({ locale });
  }, [accountLocale, locale, isOffline, mutate]);
}

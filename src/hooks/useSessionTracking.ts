import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../contexts/RuntimeContext';
import { getMeOptions } from '../services/api/generated/@tanstack/react-query.gen';
import { isAccountQuery } from '../services/api/operationKey';
import { mapStore } from '../stores/mapStore';
import { showToast } from '../utils/toast';
import { useIsSignedIn } from './useCurrentUser';

/** Refreshes the stored user, drops cached responses when the account changes, and handles expiry. */
export function useSessionTracking(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client, queryClient, sessionStore, stores } = useRuntime();
  const { data: user } = useQuery({ ...getMeOptions({ client }), enabled: useIsSignedIn() });

  useEffect(() => {
    if (user) sessionStore.getState().updateUser(user);
  }, [user, sessionStore]);

  useEffect(
    () =>
      sessionStore.subscribe(({ session, isExpired }, previous) => {
        if (session?.token !== previous.session?.token) {
          void queryClient.resetQueries({ predicate: isAccountQuery });
          stores.get(mapStore).setState({ postedPin: null });
        }
        if (isExpired && !previous.isExpired) {
          showToast('info', t('errors.unauthenticated'));
          navigation.navigate('SignIn');
        }
      }),
    [sessionStore, stores, queryClient, navigation, t],
  );
}

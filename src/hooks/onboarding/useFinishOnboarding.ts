import { CommonActions, useNavigation } from '@react-navigation/native';
import { preferencesStore } from '../../stores/preferencesStore';
import { useStoreApi } from '../useAppStore';
import { useIsSignedIn } from '../useCurrentUser';

/** Returns a function that replaces onboarding with the map, under Sign-in for a guest. */
export function useFinishOnboarding(): () => void {
  const navigation = useNavigation();
  const preferences = useStoreApi(preferencesStore);
  const routes = useIsSignedIn() ? [{ name: 'Tabs' }] : [{ name: 'Tabs' }, { name: 'SignIn' }];
  return () => {
    preferences.setState({ isOnboarded: true });
    navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
  };
}

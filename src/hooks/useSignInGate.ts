import { useNavigation } from '@react-navigation/native';
import { useRuntime } from '../contexts/RuntimeContext';
import { pendingActionStore } from '../stores/pendingActionStore';

/** Returns a function that runs `action` now, or, for a guest, after they have signed in. */
export function useSignInGate(): (action?: () => void) => void {
  const navigation = useNavigation();
  const { sessionStore, stores } = useRuntime();
  return (action) => {
    if (sessionStore.getState().session) return action?.();
    stores.get(pendingActionStore).setState({ afterSignIn: action ?? null });
    navigation.navigate('SignIn');
  };
}

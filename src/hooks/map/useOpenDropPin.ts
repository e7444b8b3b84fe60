import { useNavigation } from '@react-navigation/native';
import type { RootRoutes } from '../../navigation/routes';
import { useLocationGate } from '../location/useLocationGate';
import { useSignInGate } from '../useSignInGate';

/** Returns a function that opens Drop Pin, after the location and the sign-in that it needs. */
export function useOpenDropPin(params?: RootRoutes['DropPin']): () => void {
  const navigation = useNavigation();
  const requireLocation = useLocationGate();
  const requireSignIn = useSignInGate();
  return () =>
    requireLocation('posting', () => requireSignIn(() => navigation.navigate('DropPin', params)));
}

import { useNavigation } from '@react-navigation/native';
import { useLocationGate } from '../location/useLocationGate';
import { useSignInGate } from '../useSignInGate';

/** Returns a function that opens Add Place, after the location and the sign-in that it needs. */
export function useOpenAddPlace(name: string): () => void {
  const navigation = useNavigation();
  const requireLocation = useLocationGate();
  const requireSignIn = useSignInGate();
  return () =>
    requireLocation('posting', () =>
      requireSignIn(() => navigation.navigate('AddPlace', { name })),
    );
}

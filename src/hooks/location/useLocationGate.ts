import { useNavigation } from '@react-navigation/native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { locationStore } from '../../stores/locationStore';
import { pendingActionStore } from '../../stores/pendingActionStore';

export type LocationPurpose = 'posting' | 'confirming' | 'radar' | 'unlocking' | 'nearby';

/** Returns a function that runs `action` with precise location, or explains how to turn it on. */
export function useLocationGate(): (purpose: LocationPurpose, action?: () => void) => void {
  const navigation = useNavigation();
  const { stores } = useRuntime();
  return (purpose, action) => {
    if (stores.get(locationStore).getState().access === 'granted') return action?.();
    stores.get(pendingActionStore).setState({ afterLocationAccess: action ?? null });
    navigation.navigate('LocationHelp', { purpose });
  };
}

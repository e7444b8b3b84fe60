import { StackActions, useNavigation } from '@react-navigation/native';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Pin } from '../../services/api/generated';
import { getPinQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { mapStore } from '../../stores/mapStore';

interface MapNavigation {
  /** Opens Pin detail on a screen of its own, over whatever list the user is in. */
  openPinScreen: (pin: Pin) => void;
  /** Opens Pin detail as a sheet of the Map tab. */
  openPinSheet: (pin: Pin) => void;
  /** Returns to the Map tab, centred on the pin that the user just posted. */
  showPostedPin: (pin: Pin) => void;
}

export function useMapNavigation(): MapNavigation {
  const navigation = useNavigation();
  const { client, queryClient, stores } = useRuntime();

  // Pin detail shows the list's copy at once. `updatedAt: 0` makes it refetch.
  function cachePin(pin: Pin): void {
    queryClient.setQueryData(getPinQueryKey({ client, path: { id: pin.id } }), pin, {
      updatedAt: 0,
    });
  }

  return {
    openPinScreen(pin) {
      cachePin(pin);
      navigation.dispatch(StackActions.push('Pin', { pinId: pin.id }));
    },
    openPinSheet(pin) {
      cachePin(pin);
      stores.get(mapStore).getState().openSheet({ type: 'pin', pinId: pin.id });
    },
    showPostedPin(pin) {
      cachePin(pin);
      stores.get(mapStore).setState({
        postedPin: pin,
        sheets: [],
        categories: [],
        timestamp: null,
        isHeatmapVisible: false,
      });
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' }));
    },
  };
}

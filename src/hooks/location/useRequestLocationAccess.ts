import { useRuntime } from '../../contexts/RuntimeContext';
import type { LocationAccess } from '../../services/location/LocationService';
import { locationStore } from '../../stores/locationStore';

/** Returns a function that shows the system's permission prompt and stores the answer. */
export function useRequestLocationAccess(): () => Promise<LocationAccess> {
  const { services, stores } = useRuntime();
  return async () => {
    const access = await services.location.requestAccess();
    stores.get(locationStore).setState({ access });
    return access;
  };
}

import { AddMemoryScreen } from '../../screens/places/AddMemoryScreen';
import { AddPlaceScreen } from '../../screens/places/AddPlaceScreen';
import { PlaceScreen } from '../../screens/places/PlaceScreen';
import type { Place } from '../../services/api/generated';
import { FORM_OPTIONS, Stack } from '../Stack';

export type DiscoveryRoutes = {
  Place: { placeId: string };
  /** `name` is the initial text of the name field. */
  AddPlace: { name: string };
  AddMemory: { place: Place };
};

export const discoveryScreens = (
  <Stack.Group>
    <Stack.Screen name="Place" component={PlaceScreen} />
    <Stack.Screen name="AddPlace" component={AddPlaceScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="AddMemory" component={AddMemoryScreen} options={FORM_OPTIONS} />
  </Stack.Group>
);

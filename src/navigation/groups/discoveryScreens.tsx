import { Stack } from '../Stack';

export type DiscoveryRoutes = { Place: { placeId: string } };

export const discoveryScreens = <Stack.Group>{null}</Stack.Group>;

import { Stack } from '../Stack';

export type WorldRoutes = { World: { worldId: string }; WorldPreview: { worldId: string } };

export const worldScreens = <Stack.Group>{null}</Stack.Group>;

import { Stack } from '../Stack';

export type CreatorRoutes = { Studio: undefined; MyWorld: undefined };

export const creatorScreens = <Stack.Group>{null}</Stack.Group>;

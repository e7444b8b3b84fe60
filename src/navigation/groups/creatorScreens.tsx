import { MyWorldScreen } from '../../screens/exploration/MyWorldScreen';
import { Stack } from '../Stack';

export type CreatorRoutes = { Studio: undefined; MyWorld: undefined };

export const creatorScreens = (
  <Stack.Group>
    <Stack.Screen name="MyWorld" component={MyWorldScreen} />
  </Stack.Group>
);

import { Stack } from '../Stack';

export type PostingRoutes = {
  DropPin: { communityId?: string } | undefined;
  EditPin: { pinId: string };
  Drafts: undefined;
  MyPins: undefined;
  PrivateZones: undefined;
};

export const postingScreens = <Stack.Group>{null}</Stack.Group>;

import { Stack } from '../Stack';

export type SocialRoutes = {
  Inbox: undefined;
  Community: { communityId: string };
  NotificationSettings: undefined;
  MyData: undefined;
};

export const socialScreens = <Stack.Group>{null}</Stack.Group>;

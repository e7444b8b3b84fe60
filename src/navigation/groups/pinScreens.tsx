import { Stack } from '../Stack';

export type PinRoutes = {
  Pin: { pinId: string };
  PhotoViewer: { uri: string };
  Report: {
    targetType: 'pin' | 'comment' | 'memory' | 'place' | 'community' | 'world' | 'user';
    targetId: string;
    authorId?: string | null;
  };
  Moderation: undefined;
  BlockedUsers: undefined;
};

export const pinScreens = <Stack.Group>{null}</Stack.Group>;

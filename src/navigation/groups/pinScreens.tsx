import { CommentsScreen } from '../../screens/comments/CommentsScreen';
import { BlockedUsersScreen } from '../../screens/moderation/BlockedUsersScreen';
import { ModerationScreen } from '../../screens/moderation/ModerationScreen';
import { ReportScreen } from '../../screens/moderation/ReportScreen';
import { CameraScreen } from '../../screens/photos/CameraScreen';
import { PhotoViewerScreen } from '../../screens/photos/PhotoViewerScreen';
import { PinScreen } from '../../screens/pins/PinScreen';
import type { ReportTargetType } from '../../services/api/generated';
import { FORM_OPTIONS, Stack } from '../Stack';

export type PinRoutes = {
  Pin: { pinId: string };
  Comments: { pinId: string; isComposing?: boolean; isReadOnly?: boolean };
  Camera: undefined;
  PhotoViewer: { uri: string };
  Report: { targetType: ReportTargetType; targetId: string; authorId?: string | null };
  Moderation: undefined;
  BlockedUsers: undefined;
};

export const pinScreens = (
  <Stack.Group>
    <Stack.Screen name="Pin" component={PinScreen} />
    <Stack.Screen name="Comments" component={CommentsScreen} />
    <Stack.Screen name="Camera" component={CameraScreen} options={FORM_OPTIONS} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="Report" component={ReportScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="Moderation" component={ModerationScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
  </Stack.Group>
);

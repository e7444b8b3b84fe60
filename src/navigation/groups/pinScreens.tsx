import { CameraScreen } from '../../screens/photos/CameraScreen';
import { PhotoViewerScreen } from '../../screens/photos/PhotoViewerScreen';
import type { ReportTargetType } from '../../services/api/generated';
import { FORM_OPTIONS, Stack } from '../Stack';

export type PinRoutes = {
  Pin: { pinId: string };
  Camera: undefined;
  PhotoViewer: { uri: string };
  Report: { targetType: ReportTargetType; targetId: string; authorId?: string | null };
  Moderation: undefined;
  BlockedUsers: undefined;
};

export const pinScreens = (
  <Stack.Group>
    <Stack.Screen name="Camera" component={CameraScreen} options={FORM_OPTIONS} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade' }}
    />
  </Stack.Group>
);

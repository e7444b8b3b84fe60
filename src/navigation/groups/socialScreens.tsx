import { CommunityScreen } from '../../screens/communities/CommunityScreen';
import { NewCommunityScreen } from '../../screens/communities/NewCommunityScreen';
import { AreaEditorScreen } from '../../screens/follows/AreaEditorScreen';
import { AreaScreen } from '../../screens/follows/AreaScreen';
import { MyDataScreen } from '../../screens/myData/MyDataScreen';
import { InboxScreen } from '../../screens/notifications/InboxScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import type { Follow } from '../../services/api/generated';
import { FORM_OPTIONS, Stack } from '../Stack';

export type SocialRoutes = {
  Area: { followId: string };
  AreaEditor: { follow: Follow } | undefined;
  Inbox: undefined;
  Community: { communityId: string };
  NewCommunity: undefined;
  NotificationSettings: undefined;
  MyData: undefined;
};

export const socialScreens = (
  <Stack.Group>
    <Stack.Screen name="Area" component={AreaScreen} />
    <Stack.Screen name="AreaEditor" component={AreaEditorScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="Community" component={CommunityScreen} />
    <Stack.Screen name="NewCommunity" component={NewCommunityScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="MyData" component={MyDataScreen} />
  </Stack.Group>
);

import type { Point } from '../../models/geo';
import { DraftsScreen } from '../../screens/drafts/DraftsScreen';
import { EditDraftScreen } from '../../screens/drafts/EditDraftScreen';
import { DropPinScreen } from '../../screens/posting/DropPinScreen';
import { EditPinScreen } from '../../screens/posting/EditPinScreen';
import { MyPinsScreen } from '../../screens/posting/MyPinsScreen';
import { PinLocationScreen } from '../../screens/posting/PinLocationScreen';
import { PrivateZoneEditorScreen } from '../../screens/privateZones/PrivateZoneEditorScreen';
import { PrivateZonesScreen } from '../../screens/privateZones/PrivateZonesScreen';
import type { PinCategory } from '../../services/api/generated';
import type { PrivateZone } from '../../services/privateZones/privateZones';
import { FORM_OPTIONS, Stack } from '../Stack';

/** PinLocation returns its result to `formRoute` in `pickedPoint`. */
export type PostingRoutes = {
  DropPin: { communityId?: string; pickedPoint?: Point } | undefined;
  EditPin: { pinId: string; pickedPoint?: Point };
  EditDraft: { draftId: string; pickedPoint?: Point };
  PinLocation: {
    point: Point;
    category: PinCategory | null;
    formRoute: 'DropPin' | 'EditPin' | 'EditDraft';
  };
  Drafts: undefined;
  MyPins: undefined;
  PrivateZones: undefined;
  PrivateZoneEditor: { zone: PrivateZone } | undefined;
};

export const postingScreens = (
  <Stack.Group>
    <Stack.Screen name="DropPin" component={DropPinScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="EditPin" component={EditPinScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="EditDraft" component={EditDraftScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="PinLocation" component={PinLocationScreen} />
    <Stack.Screen name="Drafts" component={DraftsScreen} />
    <Stack.Screen name="MyPins" component={MyPinsScreen} />
    <Stack.Screen name="PrivateZones" component={PrivateZonesScreen} />
    <Stack.Screen
      name="PrivateZoneEditor"
      component={PrivateZoneEditorScreen}
      options={FORM_OPTIONS}
    />
  </Stack.Group>
);

import { MyWorldScreen } from '../../screens/exploration/MyWorldScreen';
import { CheckpointEditorScreen } from '../../screens/studio/CheckpointEditorScreen';
import { CheckpointLocationScreen } from '../../screens/studio/CheckpointLocationScreen';
import { StudioScreen } from '../../screens/studio/StudioScreen';
import { WorldEditorScreen } from '../../screens/studio/WorldEditorScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export type CreatorRoutes = {
  MyWorld: undefined;
  Studio: undefined;
  WorldEditor: { worldId: string };
  CheckpointEditor: { worldId: string; checkpointId: string };
  CheckpointLocation: { worldId: string; checkpointId?: string };
};

export const creatorScreens = (
  <Stack.Group>
    <Stack.Screen name="MyWorld" component={MyWorldScreen} />
    <Stack.Screen name="Studio" component={StudioScreen} />
    <Stack.Screen name="WorldEditor" component={WorldEditorScreen} />
    <Stack.Screen name="CheckpointEditor" component={CheckpointEditorScreen} />
    <Stack.Screen
      name="CheckpointLocation"
      component={CheckpointLocationScreen}
      options={FORM_OPTIONS}
    />
  </Stack.Group>
);

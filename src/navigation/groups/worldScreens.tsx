import type { WorldParams } from '../../hooks/worlds/useWorld';
import { CheckpointScreen } from '../../screens/worlds/CheckpointScreen';
import { WorldFinaleScreen } from '../../screens/worlds/WorldFinaleScreen';
import { WorldPreviewScreen } from '../../screens/worlds/WorldPreviewScreen';
import { WorldScreen } from '../../screens/worlds/WorldScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export type WorldRoutes = {
  World: { worldId: string };
  WorldPreview: { worldId: string };
  Checkpoint: WorldParams & { checkpointId: string };
  WorldFinale: WorldParams;
};

export const worldScreens = (
  <Stack.Group>
    <Stack.Screen name="World" component={WorldScreen} />
    <Stack.Screen name="WorldPreview" component={WorldPreviewScreen} />
    <Stack.Screen name="Checkpoint" component={CheckpointScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="WorldFinale" component={WorldFinaleScreen} />
  </Stack.Group>
);

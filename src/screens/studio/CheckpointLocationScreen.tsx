import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { EditorLoader } from '../../components/studio/EditorLoader';
import { LocationForm } from '../../components/studio/LocationForm';
import type { WorldEditor } from '../../hooks/studio/useWorldEditor';
import type { Point } from '../../models/geo';
import type { ScreenProps } from '../../navigation/routes';
import { createCheckpointDraft } from '../../services/studio/worldDrafts';

/** Moves a checkpoint, or, without `checkpointId`, adds one and continues to its editor. */
export function CheckpointLocationScreen({
  route,
  navigation,
}: ScreenProps<'CheckpointLocation'>): ReactElement {
  const { worldId, checkpointId } = route.params;
  const [newId] = useState(randomUUID);

  function saveArea(editor: WorldEditor, area: Point & { radiusM: number }): void {
    if (checkpointId) {
      editor.updateCheckpoint(checkpointId, area);
      return navigation.goBack();
    }
    // The filter keeps a double tap from adding two checkpoints.
    const others = editor.draft.checkpoints.filter(({ id }) => id !== newId);
    editor.updateWorld({ checkpoints: [...others, createCheckpointDraft({ id: newId, ...area })] });
    navigation.replace('CheckpointEditor', { worldId, checkpointId: newId });
  }

  return (
    <EditorLoader worldId={worldId}>
      {(editor) => (
        <LocationForm
          checkpoints={editor.draft.checkpoints}
          checkpointId={checkpointId}
          onSubmit={(area) => saveArea(editor, area)}
        />
      )}
    </EditorLoader>
  );
}

import type { CheckpointDraft } from '../../models/worldDraft';
import type { DraftField } from '../../services/studio/draftErrors';

/** The props of each part of the checkpoint editor. */
export interface CheckpointFieldsProps {
  checkpoint: CheckpointDraft;
  getError: (field: DraftField) => string | undefined;
  onChange: (changes: Partial<CheckpointDraft>) => void;
}

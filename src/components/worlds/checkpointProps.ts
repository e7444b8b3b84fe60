import type { Checkpoint, WorldDetail } from '../../services/api/generated';

/** The props of each view of the Checkpoint screen. */
export interface CheckpointProps {
  world: WorldDetail;
  checkpoint: Checkpoint;
  isPreview: boolean;
}

import { createCheckpointDraft, createWorldDraft } from '../../src/services/studio/worldDrafts';

export function createTestCheckpoint(fields = {}) {
  const area = { id: 'checkpoint-1', lat: 10.7745, lng: 106.7, radiusM: 50 };
  return { ...createCheckpointDraft(area), ...fields };
}

export function createTestDraft(fields = {}) {
  return { ...createWorldDraft('world-1', 'en'), title: 'Alley coffee trail', ...fields };
}

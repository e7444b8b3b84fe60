import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { EditorWorld, WorldDetail } from '../../services/api/generated';
import {
  getEditorWorldOptions,
  getWorldOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '../../services/api/queryClient';
import { buildPreviewWorld } from '../../services/worlds/preview';
import { worldPreviewStore } from '../../stores/worldPreviewStore';
import { useAppStore } from '../useAppStore';

export interface WorldParams {
  worldId: string;
  /** Plays the creator's copy on the phone, from anywhere, without earning or spending anything. */
  isPreview: boolean;
}

export type WorldQuery = UseQueryResult<WorldDetail, unknown>;

/** The World as its player sees it. */
export function useWorld({ worldId, isPreview }: WorldParams): WorldQuery {
  const { client } = useRuntime();
  const request = { client, path: { id: worldId } };
  const unlockedCount = useAppStore(worldPreviewStore, (state) => state.unlockedCount);
  const playerQuery = useQuery({
    ...getWorldOptions(request),
    ...PERSISTED_QUERY,
    enabled: !isPreview,
  });
  const previewQuery = useQuery({
    ...getEditorWorldOptions(request),
    select: useCallback(
      (world: EditorWorld) => buildPreviewWorld(world, unlockedCount),
      [unlockedCount],
    ),
    enabled: isPreview,
  });
  return isPreview ? previewQuery : playerQuery;
}

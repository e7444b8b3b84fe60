import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createMemory, type Memory } from '../../services/api/generated';
import type { LocalPhoto } from '../../services/photos/PhotoService';
import { usePhotoUpload } from '../photos/usePhotoUpload';
import { useInvalidate } from '../useInvalidate';

export interface NewMemory {
  text: string;
  photo: LocalPhoto | null;
}

interface MemoryCreation {
  /** The caller shows the error. */
  mutation: UseMutationResult<Memory, Error, NewMemory>;
  uploadProgress: number | null;
}

export function useCreateMemory(placeId: string): MemoryCreation {
  const { client } = useRuntime();
  const invalidate = useInvalidate();
  const { upload, progress } = usePhotoUpload();
  const [id] = useState(randomUUID);
  const mutation = useMutation({
    async mutationFn({ text, photo }: NewMemory) {
      const photoId = photo ? (await upload(photo)).id : undefined;
      const body = { id, text, photoId };
      return (await createMemory({ client, path: { id: placeId }, body })).data;
    },
    onSuccess: () => invalidate('listMemories', 'getPlace', 'getExplorationSummary'),
    meta: { isErrorHandled: true },
  });
  return { mutation, uploadProgress: progress };
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getFailureCode } from '../../services/api/errors';
import { createReport, type Report, type ReportReason } from '../../services/api/generated';

export function useCreateReport(
  target: Pick<Report, 'targetType' | 'targetId'>,
): UseMutationResult<void, Error, ReportReason> {
  const { client } = useRuntime();
  const [id] = useState(randomUUID);
  return useMutation({
    async mutationFn(reason) {
      try {
        await createReport({ client, body: { ...target, id, reason } });
      } catch (error) {
        // The user's earlier report is in the queue, which is what they asked for.
        if (getFailureCode(error) !== 'already_reported') throw error;
      }
    },
  });
}

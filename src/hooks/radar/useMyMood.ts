import { useMutation } from '@tanstack/react-query';
import { useInvalidate } from '../useInvalidate';
import { useSendPresence } from './usePresence';

interface MyMood {
  /** Changes at the tap, and changes back if the request fails. */
  mood: number | null;
  setMood: (mood: number | null) => void;
}

export function useMyMood(storedMood: number | null): MyMood {
  const sendPresence = useSendPresence();
  const invalidate = useInvalidate();
  const { mutate, variables, isError } = useMutation({
    mutationFn: (mood: number | null) => sendPresence(mood),
    // One scope runs quick taps in order, so that the last one is stored.
    scope: { id: 'mood' },
    onSuccess: () => invalidate('getRadar'),
  });
  return { mood: variables === undefined || isError ? storedMood : variables, setMood: mutate };
}

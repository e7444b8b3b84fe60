import { useEffect, useReducer } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';

const DEFAULT_INTERVAL_MS = 30_000;

/** The server's time in whole seconds, as epoch milliseconds. Renders the caller every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const { clock } = useRuntime();
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return Math.ceil(clock.now() / 1000) * 1000;
}

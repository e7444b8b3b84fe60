import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { useEffect } from 'react';
import { useConfig } from '../useConfig';
import { useIsForeground } from '../useIsForeground';
import { usePresenceStatus, useSendPresence } from './usePresence';

/** Sends Presence at the server's interval while the app is open and the user is visible. */
export function usePresenceReporting(): void {
  const intervalMs = secondsToMilliseconds(useConfig().radar.presenceIntervalSeconds);
  const isForeground = useIsForeground();
  const isVisible = usePresenceStatus() === 'visible';
  const sendPresence = useSendPresence();

  useEffect(() => {
    if (!isForeground || !isVisible) return;
    // A failure needs no handling: the next interval sends a newer position.
    const reportPresence = (): void => void sendPresence().catch(() => undefined);
    reportPresence();
    const timer = setInterval(reportPresence, intervalMs);
    return () => clearInterval(timer);
  }, [isForeground, isVisible, intervalMs, sendPresence]);
}

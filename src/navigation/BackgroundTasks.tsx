import type { ReactElement } from 'react';
import { LevelUpCelebration } from '../components/exploration/LevelUpCelebration';
import { useLocaleSync } from '../hooks/account/useLocaleSync';
import { useSessionRevocation } from '../hooks/auth/useSessionRevocation';
import { useDraftSync } from '../hooks/drafts/useDraftSync';
import { useExplorationTracking } from '../hooks/exploration/useExplorationTracking';
import { useLocationTracking } from '../hooks/location/useLocationTracking';
import { usePushNotifications } from '../hooks/notifications/usePushNotifications';
import { usePresenceReporting } from '../hooks/radar/usePresenceReporting';
import { useWorldSync } from '../hooks/studio/useWorldSync';
import { useConnectivityTracking } from '../hooks/useConnectivityTracking';
import { useSessionTracking } from '../hooks/useSessionTracking';

/** The work that continues on every screen. It mounts once navigation is ready. */
export function BackgroundTasks(): ReactElement {
  useSessionTracking();
  useSessionRevocation();
  useLocaleSync();
  useConnectivityTracking();
  useLocationTracking();
  useDraftSync();
  useWorldSync();
  usePresenceReporting();
  useExplorationTracking();
  usePushNotifications();
  return <LevelUpCelebration />;
}

import { useEffect } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { DevicePosition } from '../../services/api/generated';
import { getExploredCellId } from '../../services/exploration/exploredCells';
import { explorationStore } from '../../stores/explorationStore';
import { locationStore } from '../../stores/locationStore';
import { toIsoDate } from '../../utils/isoDate';
import { useIsInPrivateZone } from '../privateZones/useIsInPrivateZone';
import { useStoreApi } from '../useAppStore';
import { useCity, useConfig } from '../useConfig';
import { useIsSignedIn } from '../useCurrentUser';
import { useIsForeground } from '../useIsForeground';
import { useCellUpload } from './useCellUpload';

/** Records each cell that the user enters while the app is open. A fix does not render the caller. */
export function useExplorationTracking(): void {
  const { clock } = useRuntime();
  const store = useStoreApi(explorationStore);
  const location = useStoreApi(locationStore);
  const isInPrivateZone = useIsInPrivateZone();
  const rules = useConfig().exploration;
  const { utcOffsetMinutes } = useCity();
  const isSignedIn = useIsSignedIn();
  const isForeground = useIsForeground();
  useCellUpload();

  useEffect(() => {
    if (!isSignedIn || !isForeground) return;
    let lastCellId: string | null = null;

    function recordFix({ position }: { position: DevicePosition | null }): void {
      if (!position || isInPrivateZone(position)) return;
      const cellId = getExploredCellId(position, rules);
      if (cellId === null || cellId === lastCellId) return;
      lastCellId = cellId;
      store.getState().addCell({ cellId, day: toIsoDate(clock.now(), utcOffsetMinutes) });
    }

    recordFix(location.getState());
    return location.subscribe(recordFix);
  }, [isSignedIn, isForeground, store, location, isInPrivateZone, rules, clock, utcOffsetMinutes]);
}

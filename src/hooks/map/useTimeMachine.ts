import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { mapStore } from '../../stores/mapStore';
import { useStoreApi } from '../useAppStore';
import { useConfig } from '../useConfig';
import { useDebouncedValue } from '../useDebouncedValue';

/** A drag requests tiles where it pauses, not at every hour that it passes. */
const REQUEST_DELAY_MS = 150;

interface TimeMachine {
  offsetHours: number;
  maxOffsetHours: number;
  timestamp: number;
  setOffsetHours: (offsetHours: number) => void;
}

/** Holds Time Machine's position and applies it to the map. An offset of 0 is the live map. */
export function useTimeMachine(): TimeMachine {
  const { clock } = useRuntime();
  const store = useStoreApi(mapStore);
  const maxOffsetHours = useConfig().tile.timeMachineRangeDays * 24;
  // Rounded, so that users share the server's cached tiles.
  const [origin] = useState(() =>
    roundToNearestMinutes(clock.now(), { nearestTo: 5, roundingMethod: 'floor' }).getTime(),
  );
  // The sheet mounts again after a pin was opened from it, and continues where it was.
  const [offsetHours, setOffsetHours] = useState(() =>
    Math.round(((store.getState().timestamp ?? origin) - origin) / hoursToMilliseconds(1)),
  );
  const appliedOffsetHours = useDebouncedValue(offsetHours, REQUEST_DELAY_MS);

  useEffect(() => {
    store.setState({
      timestamp: appliedOffsetHours === 0 ? null : origin + hoursToMilliseconds(appliedOffsetHours),
    });
  }, [store, origin, appliedOffsetHours]);

  return {
    offsetHours,
    maxOffsetHours,
    timestamp: origin + hoursToMilliseconds(offsetHours),
    setOffsetHours: (hours) =>
      setOffsetHours(Math.max(-maxOffsetHours, Math.min(maxOffsetHours, hours))),
  };
}

import { useEffect, useEffectEvent } from 'react';
import { pendingActionStore } from '../../stores/pendingActionStore';
import { useStoreApi } from '../useAppStore';

/**
 * For the screen behind a gate. When it closes, in whichever way, the action that the gate held
 * runs if `isAllowed` returns true, and is dropped otherwise.
 */
export function useResumeAction(
  key: 'afterSignIn' | 'afterLocationAccess',
  isAllowed: () => boolean,
): void {
  const store = useStoreApi(pendingActionStore);
  const resumeAction = useEffectEvent(() => {
    const action = store.getState()[key];
    store.setState({ [key]: null });
    if (isAllowed()) action?.();
  });
  useEffect(() => () => resumeAction(), []);
}

import { draftStore } from '../../stores/draftStore';
import { useAppStore } from '../useAppStore';

/** The number of the account's pins that are not posted yet. */
export function useDraftCount(): number {
  return useAppStore(draftStore, ({ drafts }) => drafts.length);
}

import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import type { Marker } from '../../services/map/markers';
import { draftActivityStore } from '../../stores/draftActivityStore';
import { draftStore } from '../../stores/draftStore';
import { mapStore } from '../../stores/mapStore';
import { buildHomeCamera } from '../map/HomeCamera';
import { MapCamera } from '../map/MapCamera';
import { MarkerOverlay } from '../map/MarkerOverlay';

const QUEUED_DRAFT_ZOOM = 16;

/** The account's unposted pins on the live map, each with a "Pending" label. */
export function DraftOverlay(): ReactElement {
  const navigation = useNavigation();
  const drafts = useAppStore(draftStore, (state) => state.drafts);
  const queuedDraftId = useAppStore(draftActivityStore, (state) => state.queuedDraftId);
  const isLiveMap = useAppStore(mapStore, ({ timestamp }) => timestamp === null);
  const queuedDraft = drafts.find(({ id }) => id === queuedDraftId);
  const markers = useMemo(
    () =>
      (isLiveMap ? drafts : []).map(({ point, category, floodDepth }): Marker => ({
        ...point,
        category,
        floodDepth,
        pinCount: 1,
        variant: 'pending',
      })),
    [drafts, isLiveMap],
  );
  return (
    <>
      <MarkerOverlay id="drafts" markers={markers} onPress={() => navigation.navigate('Drafts')} />
      {queuedDraft && <MapCamera target={buildHomeCamera(queuedDraft.point, QUEUED_DRAFT_ZOOM)} />}
    </>
  );
}

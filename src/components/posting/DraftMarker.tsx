import type { ReactElement } from 'react';
import type { PinCategory } from '../../services/api/generated';
import { IconDisc } from '../common/IconDisc';
import { PinMarker } from '../pins/PinMarker';

const MARKER_SIZE = 44;

/** The marker of a pin that is being written, which may have no category yet. */
export function DraftMarker({ category }: { category: PinCategory | null }): ReactElement {
  return category ? (
    <PinMarker category={category} size={MARKER_SIZE} />
  ) : (
    <IconDisc icon="map-marker" hue="blue" size={MARKER_SIZE} isSolid />
  );
}

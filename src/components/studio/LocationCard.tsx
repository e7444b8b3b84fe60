import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CheckpointDraft } from '../../models/worldDraft';
import { calculateCircleBounds } from '../../utils/geo';
import { Card, Column } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { CenterMarker } from '../map/CenterMarker';
import { CircleOverlay } from '../map/CircleOverlay';
import { MapCamera } from '../map/MapCamera';
import { MapView } from '../map/MapView';
import { CheckpointNumber } from './CheckpointNumber';
import { FieldNote } from './EditorSection';

/** How much of the surroundings shows, as a multiple of the radius. */
const CONTEXT_RATIO = 1.5;

interface LocationCardProps {
  checkpoint: CheckpointDraft;
  order: number;
  error: string | undefined;
  onPress: () => void;
}

export function LocationCard({
  checkpoint,
  order,
  error,
  onPress,
}: LocationCardProps): ReactElement {
  const { t } = useTranslation();
  const { radiusM } = checkpoint;
  const camera = { bounds: calculateCircleBounds(checkpoint, radiusM * CONTEXT_RATIO) };
  const hasError = error !== undefined;
  return (
    <Column gap="xs">
      <Card isFlush>
        <MapView
          isInteractive={false}
          initialCamera={camera}
          style={styles.map}
          overlays={
            <CircleOverlay
              id="checkpoint-radius"
              center={checkpoint}
              radiusM={radiusM}
              hue={hasError ? 'red' : 'blue'}
            />
          }
        >
          <MapCamera target={camera} />
          <CenterMarker>
            <CheckpointNumber isMarker order={order} hasError={hasError} />
          </CenterMarker>
        </MapView>
        <ListRow title={t('studio.location.change')} value={`${radiusM} m`} onPress={onPress} />
      </Card>
      {hasError && <FieldNote error={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({ map: { height: 150 } });

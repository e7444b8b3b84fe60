import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useNearbyCenter } from '../../hooks/location/usePosition';
import { useStoreApi } from '../../hooks/useAppStore';
import { useConfig } from '../../hooks/useConfig';
import type { Point } from '../../models/geo';
import type { CheckpointDraft } from '../../models/worldDraft';
import { DEFAULT_RADIUS_M } from '../../services/studio/worldDrafts';
import { locationStore } from '../../stores/locationStore';
import { calculateDistanceM } from '../../utils/geo';
import { Button } from '../common/Button';
import { Card, Column, Row } from '../common/Layout';
import { Screen } from '../common/Screen';
import { Slider } from '../common/Slider';
import { Text } from '../common/Text';
import { CircleOverlay } from '../map/CircleOverlay';
import { PointPicker } from '../map/PointPicker';
import { RouteOverlay } from '../worlds/RouteMap';
import { CheckpointNumber } from './CheckpointNumber';

const PICKER_ZOOM = 16;
const RADIUS_STEP_M = 5;

interface LocationFormProps {
  checkpoints: CheckpointDraft[];
  /** Left out for a new checkpoint at the end of the route. */
  checkpointId?: string;
  onSubmit: (area: Point & { radiusM: number }) => void;
}

export function LocationForm({
  checkpoints,
  checkpointId,
  onSubmit,
}: LocationFormProps): ReactElement {
  const { t } = useTranslation();
  const { minRadiusM, maxRadiusM, minCheckpointSpacingM } = useConfig().world;
  const nearbyCenter = useNearbyCenter();
  const { position } = useStoreApi(locationStore).getState();
  // Fixed on opening, so that a new checkpoint is not its own neighbour while the screen closes.
  const [route] = useState(() => checkpoints.map((item, index) => ({ ...item, order: index + 1 })));
  const [others] = useState(() => route.filter(({ id }) => id !== checkpointId));
  const checkpoint = route.find(({ id }) => id === checkpointId);
  const [point, setPoint] = useState<Point>(checkpoint ?? route.at(-1) ?? position ?? nearbyCenter);
  const [radiusM, setRadiusM] = useState(checkpoint?.radiusM ?? DEFAULT_RADIUS_M);
  const order = checkpoint?.order ?? route.length + 1;
  const isTooClose = others.some(
    (other) => calculateDistanceM(other, point) < minCheckpointSpacingM,
  );

  return (
    <Screen
      hasOwnScroll
      header="close"
      title={t('studio.location.title', { order })}
      footer={
        <Button
          isDisabled={isTooClose}
          label={
            isTooClose
              ? t('studio.location.tooClose', { distanceM: minCheckpointSpacingM })
              : t('studio.location.confirm')
          }
          onPress={() => onSubmit({ lat: point.lat, lng: point.lng, radiusM })}
        />
      }
    >
      <Column isFlexible gap="md" style={styles.content}>
        <PointPicker
          initialCamera={{ center: point, zoom: PICKER_ZOOM }}
          marker={<CheckpointNumber isMarker order={order} />}
          onChange={setPoint}
          overlays={
            <>
              <CircleOverlay id="checkpoint-radius" center={point} radiusM={radiusM} hue="blue" />
              <RouteOverlay points={others} />
            </>
          }
        />
        <Card>
          <Row justify="space-between">
            <Text variant="headline">{t('studio.location.radius')}</Text>
            <Text variant="headline" color="accent">{`${radiusM} m`}</Text>
          </Row>
          <Slider
            label={t('studio.location.radius')}
            value={radiusM}
            min={minRadiusM}
            max={maxRadiusM}
            step={RADIUS_STEP_M}
            onChange={setRadiusM}
          />
          <Text variant="caption" color="textSecondary">
            {t('studio.location.hint')}
          </Text>
        </Card>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});

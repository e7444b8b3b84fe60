import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SHADOWS, SIZES, SPACING } from '../../constants/theme';
import { useDistanceM, useNearbyCenter, usePosition } from '../../hooks/location/usePosition';
import { useConfig } from '../../hooks/useConfig';
import { useFormatter } from '../../hooks/useFormatter';
import type { Point } from '../../models/geo';
import { Button } from '../common/Button';
import { IconDisc } from '../common/IconDisc';
import { Column } from '../common/Layout';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { CircleOverlay } from '../map/CircleOverlay';
import { PointPicker } from '../map/PointPicker';

const PICKER_ZOOM = 17;

interface PlacePointStepProps {
  /** Null starts at the device. */
  initialPoint: Point | null;
  onConfirm: (point: Point) => void;
}

export function PlacePointStep({ initialPoint, onConfirm }: PlacePointStepProps): ReactElement {
  const { t } = useTranslation();
  const { addRadiusM } = useConfig().place;
  const radius = useFormatter().formatDistance(addRadiusM);
  const nearbyCenter = useNearbyCenter();
  const devicePoint = usePosition() ?? nearbyCenter;
  const [startPoint] = useState(initialPoint ?? { lat: devicePoint.lat, lng: devicePoint.lng });
  const [point, setPoint] = useState(startPoint);
  const isTooFar = (useDistanceM(point) ?? 0) > addRadiusM;

  return (
    <Screen
      hasOwnScroll
      header="close"
      title={t('places.add.title')}
      footer={
        <Button
          label={isTooFar ? t('places.add.tooFar', { radius }) : t('places.add.confirmPoint')}
          isDisabled={isTooFar}
          onPress={() => onConfirm(point)}
        />
      }
    >
      <Column isFlexible gap="md" style={styles.content}>
        <Column>
          <Text role="heading" variant="title">
            {t('places.add.pointTitle')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('places.add.pointMessage', { radius })}
          </Text>
        </Column>
        <PointPicker
          initialCamera={{ center: startPoint, zoom: PICKER_ZOOM }}
          onChange={setPoint}
          marker={
            <View style={styles.marker}>
              <IconDisc
                icon="plus"
                hue={isTooFar ? 'gray' : 'brown'}
                size={SIZES.pin}
                isSolid
                isSquare
              />
            </View>
          }
          overlays={
            <CircleOverlay
              id="place-limit"
              center={devicePoint}
              radiusM={addRadiusM}
              hue="blue"
              isBoundary
            />
          }
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  marker: { borderRadius: SPACING.md, boxShadow: SHADOWS.raised },
});

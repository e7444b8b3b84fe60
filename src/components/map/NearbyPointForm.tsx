import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePosition } from '../../hooks/location/usePosition';
import { useFormatter } from '../../hooks/useFormatter';
import type { Point } from '../../models/geo';
import { calculateDistanceM } from '../../utils/geo';
import { Button } from '../common/Button';
import { Card, Row } from '../common/Layout';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { STREET_ZOOM } from '../posting/LocationCard';
import { PointSummary } from '../posting/PointSummary';
import { CircleOverlay } from './CircleOverlay';
import { PointPicker } from './PointPicker';

interface NearbyPointFormProps {
  header: 'back' | 'close';
  title: string;
  marker: ReactNode;
  initialPoint: Point;
  /** The greatest distance from the device that the form accepts. */
  radiusM: number;
  onSubmit: (point: Point) => void;
}

/** A screen on which the user drags the map to choose a point near the device. */
export function NearbyPointForm({
  header,
  title,
  marker,
  initialPoint,
  radiusM,
  onSubmit,
}: NearbyPointFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const origin = usePosition() ?? initialPoint;
  const [point, setPoint] = useState(initialPoint);
  const isTooFar = calculateDistanceM(origin, point) > radiusM;

  const footer = (
    <>
      <Text
        role={isTooFar ? 'alert' : undefined}
        variant="caption"
        color={isTooFar ? 'danger' : 'textSecondary'}
        isCentered
      >
        {t(isTooFar ? 'posting.tooFar' : 'posting.locationHint', {
          distance: formatDistance(radiusM),
        })}
      </Text>
      <Button label={t('posting.useSpot')} isDisabled={isTooFar} onPress={() => onSubmit(point)} />
    </>
  );

  return (
    <Screen header={header} title={title} footer={footer} hasOwnScroll>
      <Card isFlush isFlexible style={styles.card}>
        <PointPicker
          initialCamera={{ center: initialPoint, zoom: STREET_ZOOM }}
          marker={marker}
          overlays={
            <CircleOverlay
              id="point-limit"
              center={origin}
              radiusM={radiusM}
              hue={isTooFar ? 'red' : 'blue'}
              isBoundary
            />
          }
          onChange={({ lat, lng }) => setPoint({ lat, lng })}
        />
        <Row style={styles.summary}>
          {/* A second line would resize the map, and so move the marker, after a drag. */}
          <PointSummary point={point} maxTitleLines={1} />
        </Row>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs, padding: SPACING.xs },
  summary: { padding: SPACING.md },
});

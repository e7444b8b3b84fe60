import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { Point } from '../../models/geo';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { MapCard } from './MapCard';
import { PointSummary } from './PointSummary';

export const STREET_ZOOM = 16.5;

interface LocationCardProps {
  point: Point;
  marker: ReactNode;
  /** Left out when the point is fixed. */
  onMove?: () => void;
}

export function LocationCard({ point, marker, onMove }: LocationCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MapCard camera={{ center: point, zoom: STREET_ZOOM }} marker={marker}>
      <Row style={styles.summary}>
        <PointSummary point={point} maxTitleLines={2} />
        {onMove && <Button label={t('posting.move')} variant="plain" isCompact onPress={onMove} />}
      </Row>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 62, paddingLeft: SPACING.lg, paddingRight: 2, paddingVertical: SPACING.sm },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { Point } from '../../models/geo';
import type { PinCategory } from '../../services/api/generated';
import { Button } from '../common/Button';
import { Card, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { DraftMarker } from './DraftMarker';
import { MapCard } from './MapCard';
import { PointSummary } from './PointSummary';

export const STREET_ZOOM = 16.5;

interface LocationCardProps {
  point: Point;
  category: PinCategory | null;
  /** Left out when the point is fixed. */
  onMove?: () => void;
}

export function LocationCard({ point, category, onMove }: LocationCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MapCard
      camera={{ center: point, zoom: STREET_ZOOM }}
      marker={<DraftMarker category={category} />}
    >
      <Row style={styles.summary}>
        <PointSummary point={point} />
        {onMove && <Button label={t('posting.move')} variant="plain" isCompact onPress={onMove} />}
      </Row>
    </MapCard>
  );
}

/** Takes the place of `LocationCard` until the first fix. */
export function LocatingCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card isFlush>
      <ListRow
        leading={<ActivityIndicator aria-hidden color={colors.accent} />}
        title={t('posting.locating')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 62, paddingLeft: SPACING.lg, paddingRight: 2, paddingVertical: SPACING.sm },
});

import { useQuery } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { Point } from '../../models/geo';
import type { FloodHistory } from '../../services/api/generated';
import { getFloodHistoryOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { IconDisc } from '../common/IconDisc';
import { Card, Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

/** The server reads 30 days of floods for each request, and the result changes by the day. */
const STALE_TIME_MS = minutesToMilliseconds(10);

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** One segment a day, filled from the left: it shows the share of flooded days, not their dates. */
function DayGauge({ history }: { history: FloodHistory }): ReactElement {
  const { colors, getHue } = useTheme();
  return (
    <View aria-hidden style={styles.gauge}>
      {Array.from({ length: history.periodDays }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              backgroundColor: index < history.floodedDayCount ? getHue('cyan').solid : colors.fill,
            },
          ]}
        />
      ))}
    </View>
  );
}

interface FloodHistoryCardProps {
  center: Point;
  /** Defaults to the radius of a place. */
  radiusM?: number;
}

/** Renders nothing until the server reports a history, which it does from three flooded days. */
export function FloodHistoryCard({
  center: { lat, lng },
  radiusM,
}: FloodHistoryCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { data } = useQuery({
    ...getFloodHistoryOptions({ client, query: { lat, lng, radiusM } }),
    staleTime: STALE_TIME_MS,
  });
  const history = data?.history;
  if (!history) return null;

  return (
    <Card gap="md">
      <Row gap="md">
        <IconDisc icon="weather-pouring" hue="cyan" size={44} isSquare />
        <Column isFlexible>
          <Text variant="headline">{t('hazards.historyTitle')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('hazards.history', {
              dayCount: history.floodedDayCount,
              periodDays: history.periodDays,
              start: formatHour(history.peakWindow.startHour),
              end: formatHour(history.peakWindow.endHour),
            })}
          </Text>
        </Column>
      </Row>
      <DayGauge history={history} />
    </Card>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 8, borderRadius: RADII.round },
});

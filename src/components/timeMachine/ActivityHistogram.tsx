import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FUTURE_HUE, PAST_HUE } from '../../constants/timeMachine';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useSnappedBounds } from '../../hooks/map/useSnappedBounds';
import { getActivityHistogramOptions } from '../../services/api/generated/@tanstack/react-query.gen';

const HEIGHT = 46;
const MIN_BAR_HEIGHT = 3;

/** One bar per day for the area in view. The day of `timestamp` stands out. */
export function ActivityHistogram({ timestamp }: { timestamp: number }): ReactElement {
  const { client } = useRuntime();
  const { colors, getHue } = useTheme();
  const { data } = useQuery({
    ...getActivityHistogramOptions({ client, query: useSnappedBounds() }),
    placeholderData: keepPreviousData,
  });
  const buckets = data?.buckets ?? [];
  const maxPinCount = Math.max(1, ...buckets.map(({ pinCount }) => pinCount));
  const selectedBucket = buckets.findLast(({ startsAt }) => Date.parse(startsAt) <= timestamp);
  return (
    <View aria-hidden style={styles.chart}>
      {buckets.map((bucket) => {
        const isSelected = bucket === selectedBucket;
        const { ink } = getHue(bucket.dayOffset > 0 ? FUTURE_HUE : PAST_HUE);
        const bar = {
          height: Math.max(MIN_BAR_HEIGHT, HEIGHT * Math.sqrt(bucket.pinCount / maxPinCount)),
          backgroundColor: bucket.pinCount > 0 || isSelected ? ink : colors.textSecondary,
          opacity: isSelected ? 1 : 0.3,
        };
        return <View key={bucket.dayOffset} style={[styles.bar, bar]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin lines the bars up with the travel of the slider's thumb.
  chart: {
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    marginHorizontal: 8,
  },
  bar: { flex: 1, borderRadius: 2 },
});

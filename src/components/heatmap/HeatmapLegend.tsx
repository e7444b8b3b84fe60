import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { HEAT_COLORS } from '../../constants/heatColors';
import { useHeatmap } from '../../hooks/map/useHeatmap';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { StatusPill } from '../map/StatusPill';

const SCALE_SIZE = { width: 84, height: 8 };

export function HeatmapLegend(): ReactElement {
  const { t } = useTranslation();
  const { data: heatmap, isError, refetch } = useHeatmap();
  if (isError) {
    return (
      <Notice
        tone="warning"
        icon="refresh"
        title={t('heatmap.failed')}
        message={t('map.tapToRetry')}
        onPress={() => void refetch()}
      />
    );
  }
  if (!heatmap?.cells.length) {
    return (
      <StatusPill>
        <Text variant="control">{t(heatmap ? 'heatmap.empty' : 'common.loading')}</Text>
      </StatusPill>
    );
  }
  return (
    <StatusPill>
      <Text variant="control">{t('heatmap.quiet')}</Text>
      <Svg aria-hidden {...SCALE_SIZE}>
        <Defs>
          <LinearGradient id="heat-scale" x1={0} y1={0} x2={1} y2={0}>
            {HEAT_COLORS.map((color, index) => (
              <Stop key={color} offset={index / (HEAT_COLORS.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect {...SCALE_SIZE} rx={SCALE_SIZE.height / 2} fill="url(#heat-scale)" />
      </Svg>
      <Text variant="control">{t('heatmap.busy')}</Text>
    </StatusPill>
  );
}

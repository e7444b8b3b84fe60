import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HueName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppStore } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { mapStore } from '../../stores/mapStore';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { StatusPill } from '../map/StatusPill';

export const PAST_HUE: HueName = 'purple';
export const FUTURE_HUE: HueName = 'pink';

export function TimeMachinePill({ timestamp }: { timestamp: number }): ReactElement {
  const { t } = useTranslation();
  const isPast = timestamp <= useNow();
  return (
    <StatusPill hue={isPast ? PAST_HUE : FUTURE_HUE}>
      <Icon name={isPast ? 'history' : 'calendar-clock'} size={18} color="onColor" />
      <Text variant="control" color="onColor">
        {t(isPast ? 'timeMachine.viewingPast' : 'timeMachine.viewingFuture')}
      </Text>
    </StatusPill>
  );
}

/** Tints the edges of the map, so that nobody takes a past flood for a live one. */
export function TimeMachineTint(): ReactElement | null {
  const { getHue } = useTheme();
  const now = useNow();
  const timestamp = useAppStore(mapStore, (state) => state.timestamp);
  if (timestamp === null) return null;
  const { solid } = getHue(timestamp <= now ? PAST_HUE : FUTURE_HUE);
  return (
    <View
      style={[
        styles.tint,
        { backgroundColor: `${solid}14`, boxShadow: `inset 0 0 56px 6px ${solid}80` },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING, type HueName } from '../../constants/theme';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import type { IconName } from '../../models/icon';
import { mapStore } from '../../stores/mapStore';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const TOOLS = [
  { type: 'pulse', icon: 'pulse', hue: 'red' },
  { type: 'heatmap', icon: 'fire', hue: 'orange' },
  { type: 'radar', icon: 'radar', hue: 'green' },
  { type: 'timeMachine', icon: 'history', hue: 'purple' },
  { type: 'surprise', icon: 'dice-5', hue: 'cyan' },
] as const satisfies { type: string; icon: IconName; hue: HueName }[];

/** Five labels share one row, as in the tab bar, and run into each other when larger. */
const MAX_LABEL_SCALE = 1.1;

export function MapToolbar(): ReactElement {
  const { t } = useTranslation();
  const store = useStoreApi(mapStore);
  const isHeatmapVisible = useAppStore(mapStore, (state) => state.isHeatmapVisible);
  return (
    <Row align="flex-start" gap="xs" style={styles.toolbar}>
      {TOOLS.map(({ type, icon, hue }) => (
        <Touchable
          key={type}
          role={type === 'heatmap' ? 'switch' : 'button'}
          aria-checked={type === 'heatmap' ? isHeatmapVisible : undefined}
          onPress={() =>
            type === 'heatmap'
              ? store.setState({ isHeatmapVisible: !isHeatmapVisible })
              : store.getState().openSheet({ type })
          }
          style={styles.tool}
        >
          <IconDisc
            icon={icon}
            hue={hue}
            size={SIZES.touchTarget}
            isSolid={type === 'heatmap' && isHeatmapVisible}
          />
          <Text variant="label" isCentered maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {t(`map.tools.${type}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Reaches into the panel's padding, so that the English labels fit on one line.
  toolbar: { marginHorizontal: -SPACING.sm },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    gap: SPACING.xs,
  },
});

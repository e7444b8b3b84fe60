import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SHADOWS, SPACING, SPRING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useBottomMargin } from '../../hooks/useBottomInset';
import type { CameraTarget } from '../../services/map/MapRenderer';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { MapAttribution } from './MapAttribution';
import { MapCamera } from './MapCamera';
import { SheetAccessory } from './SheetAccessory';
import { SheetHandle } from './SheetHandle';

/** Fits the header and a compact empty or error state. */
export const MESSAGE_SHEET_HEIGHT = 352;
const DEFAULT_HEIGHT = 520;
/** At rest a sheet leaves at least a quarter of the window to the map. */
const MAX_RESTING_RATIO = 0.75;

interface MapSheetProps {
  title?: string;
  subtitle?: string;
  /** Replaces the title and subtitle. It stays in view while the content scrolls. */
  header?: ReactNode;
  /** The resting height in points, without the home bar. The user can drag the sheet to the top. */
  height?: number | 'full';
  /** Only the handle drags the sheet, so that a slider in the content gets its gestures. */
  isFixed?: boolean;
  /** What the map shows in the space above the sheet. */
  camera?: CameraTarget;
  /** Without it the sheet has no close button and cannot be dismissed. */
  onClose?: () => void;
  children: ReactNode;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.sheet, borderColor: colors.glassBorder },
      ]}
    />
  );
}

/** A sheet over a `MapView`. */
export function MapSheet({
  title,
  subtitle,
  header,
  height = DEFAULT_HEIGHT,
  isFixed,
  camera,
  onClose,
  children,
}: MapSheetProps): ReactElement {
  const { t } = useTranslation();
  const windowHeight = useWindowDimensions().height;
  const topInset = useSafeAreaInsets().top + SPACING.sm;
  const bottomMargin = useBottomMargin();
  const sheetTop = useSharedValue(windowHeight);
  const restingHeight =
    height === 'full' ? null : Math.min(height + bottomMargin, windowHeight * MAX_RESTING_RATIO);
  const snapPoints = useMemo(
    () => (restingHeight ? [restingHeight, '100%'] : ['100%']),
    [restingHeight],
  );
  useBackHandler(onClose);

  return (
    <>
      {camera && (
        <MapCamera
          target={{
            padding: {
              top: topInset,
              bottom: (restingHeight ?? 0) + SPACING.sm,
              left: SPACING.lg,
              right: SPACING.lg,
            },
            ...camera,
          }}
        />
      )}
      <SheetAccessory sheetTop={sheetTop}>
        <View style={styles.attribution}>
          <MapAttribution />
        </View>
      </SheetAccessory>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={snapPoints}
        topInset={topInset}
        enableContentPanningGesture={!isFixed}
        enableDynamicSizing={false}
        enablePanDownToClose={onClose !== undefined}
        animatedPosition={sheetTop}
        animationConfigs={SPRING}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <Row align="flex-start" gap="md" style={styles.header}>
          <Column isFlexible justify="center" style={styles.heading}>
            {header ?? (
              <>
                {title !== undefined && (
                  <Text role="heading" variant="title">
                    {title}
                  </Text>
                )}
                {subtitle !== undefined && (
                  <Text variant="caption" color="textSecondary">
                    {subtitle}
                  </Text>
                )}
              </>
            )}
          </Column>
          {onClose && (
            <IconButton
              icon="close"
              label={t('common.close')}
              color="textSecondary"
              onPress={onClose}
            />
          )}
        </Row>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          <Column gap="md" style={[styles.content, { paddingBottom: bottomMargin + SPACING.lg }]}>
            {children}
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
    boxShadow: SHADOWS.raised,
    pointerEvents: 'none',
  },
  attribution: { alignItems: 'flex-start', padding: SPACING.sm, pointerEvents: 'box-none' },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  heading: { alignSelf: 'stretch' },
  content: { paddingHorizontal: SPACING.lg },
});

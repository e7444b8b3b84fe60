import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SIZES, SPACING, SPRING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useBottomInset } from '../../hooks/useBottomInset';
import { mapStore } from '../../stores/mapStore';
import { Glass } from '../common/Glass';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { SectionTitle } from '../common/ListGroup';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { InboxButton } from '../notifications/InboxButton';
import { MAX_PLACEHOLDER_FONT_SCALE } from '../search/SearchInput';
import { CategoryChips } from './CategoryChips';
import { DropPinButton } from './DropPinButton';
import { LocateButton } from './LocateButton';
import { MapAttribution } from './MapAttribution';
import { MapToolbar } from './MapToolbar';
import { PinAreaList } from './PinAreaList';
import { SheetAccessory } from './SheetAccessory';
import { SHEET_HANDLE_HEIGHT, SheetHandle } from './SheetHandle';

/** The height of the search row and the tools at the default text size. */
const ESTIMATED_HEADER_HEIGHT = 130;
const LOCATE_ZOOM = 16;

function SearchButton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const store = useStoreApi(mapStore);
  return (
    <Touchable
      onPress={() => store.getState().openSheet({ type: 'search' })}
      style={[styles.search, { backgroundColor: colors.fill }]}
    >
      <Icon name="magnify" color="textSecondary" />
      <Text
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_PLACEHOLDER_FONT_SCALE}
      >
        {t('map.search')}
      </Text>
    </Touchable>
  );
}

function PinsInView(): ReactElement {
  const { t } = useTranslation();
  const bounds = useAppStore(mapStore, ({ viewport }) => viewport?.bounds);
  return (
    <Column gap="sm" style={styles.section}>
      <SectionTitle>{t('map.pinsInView')}</SectionTitle>
      {bounds && <PinAreaList bounds={bounds} />}
    </Column>
  );
}

/** The floating panel with search and the tools. Dragging it up lists the pins in view. */
export function MapPanel(): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const topInset = useSafeAreaInsets().top + SPACING.sm;
  const bottomInset = useBottomInset();
  const sheetRef = useRef<BottomSheet>(null);
  const sheetTop = useSharedValue(windowHeight);
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [SHEET_HANDLE_HEIGHT + headerHeight, '100%'], [headerHeight]);
  const glassFrame = useAnimatedStyle(() => ({ top: sheetTop.get() }));
  const collapsePanel = useCallback(() => sheetRef.current?.collapse(), []);
  useBackHandler(isExpanded ? collapsePanel : undefined);

  return (
    <>
      <SheetAccessory sheetTop={sheetTop} restingTop={windowHeight / 2}>
        <Row align="flex-end" justify="space-between" style={styles.controls}>
          <MapAttribution />
          <Column align="center" gap="md">
            <LocateButton zoom={LOCATE_ZOOM} />
            <DropPinButton />
          </Column>
        </Row>
        <CategoryChips />
      </SheetAccessory>
      {/* Outside the sheet, whose container would clip the shadow and the lower corners. */}
      <Animated.View style={[styles.glassFrame, { bottom: bottomInset }, glassFrame]}>
        <Glass radius={RADII.panel} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={snapPoints}
        topInset={topInset}
        bottomInset={bottomInset}
        enableDynamicSizing={false}
        animatedPosition={sheetTop}
        animationConfigs={SPRING}
        containerStyle={styles.container}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        onChange={(index) => setIsExpanded(index > 0)}
      >
        <View
          style={styles.section}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          <Column gap="md">
            <Row>
              <SearchButton />
              <InboxButton />
            </Row>
            <MapToolbar />
          </Column>
        </View>
        <BottomSheetScrollView>{isExpanded && <PinsInView />}</BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs, pointerEvents: 'box-none' },
  glassFrame: { position: 'absolute', left: SPACING.md, right: SPACING.md, pointerEvents: 'none' },
  container: {
    marginHorizontal: SPACING.md,
    borderBottomLeftRadius: RADII.panel,
    borderBottomRightRadius: RADII.panel,
  },
  section: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  search: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
  },
});

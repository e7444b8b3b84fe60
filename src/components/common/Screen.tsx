import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { EdgeFade } from './EdgeFade';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** Past this offset, content is about to run under a floating header. */
const HERO_SCROLL_OFFSET = 120;

interface ScreenProps extends Omit<ScreenHeaderProps, 'hasBackdrop'> {
  /** Edge to edge above the content, and scrolls with it. Pair it with `header="floating"`. */
  hero?: ReactNode;
  /** Stays above the keyboard and the home bar. It holds the primary action. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** For children that fill the screen and scroll by themselves, such as `PagedList` or a map. */
  hasOwnScroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of every screen but the map: header, scrolling content, footer and insets. */
export function Screen({
  hero,
  footer,
  onRefresh,
  hasOwnScroll,
  scrollRef,
  children,
  ...header
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const refresh = usePullToRefresh(onRefresh);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <ScreenHeader {...header} hasBackdrop={isScrolled} />
      {hasOwnScroll ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && <RefreshControl {...refresh} tintColor={colors.textSecondary} />
          }
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setIsScrolled(nativeEvent.contentOffset.y > HERO_SCROLL_OFFSET)
          }
          contentContainerStyle={styles.grow}
        >
          {hero}
          <View
            style={[
              styles.content,
              {
                paddingTop: hero ? SPACING.lg : SPACING.xs,
                paddingBottom: SPACING.lg + (footer ? 0 : bottomInset),
              },
            ]}
          >
            {children}
          </View>
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          {!hasOwnScroll && <EdgeFade />}
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});

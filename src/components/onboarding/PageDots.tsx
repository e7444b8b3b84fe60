import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Row } from '../common/Layout';

const PAGES = [1, 2, 3];

export function PageDots({ page }: { page: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('onboarding.progress', { page, pageCount: PAGES.length })}
      justify="center"
      style={styles.dots}
    >
      {PAGES.map((dotPage) => (
        <View
          key={dotPage}
          style={[
            styles.dot,
            dotPage === page
              ? { width: 22, backgroundColor: colors.accent }
              : { backgroundColor: colors.separator },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dots: { paddingBottom: SPACING.xs },
  dot: { width: 7, height: 7, borderRadius: RADII.round },
});

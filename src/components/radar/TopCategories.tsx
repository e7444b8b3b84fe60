import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_STYLES } from '../../constants/categories';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { Radar } from '../../services/api/generated';
import { Icon } from '../common/Icon';
import { Card, Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

export function TopCategories({
  categories,
}: {
  categories: Radar['topCategories'];
}): ReactElement {
  const { t } = useTranslation();
  const { getHue } = useTheme();
  const { formatNumber } = useFormatter();
  const maxCount = Math.max(...categories.map(({ count }) => count));
  return (
    <Card gap="sm" style={styles.card}>
      {categories.length === 0 && (
        <Row>
          <Icon name="map-marker-outline" color="textSecondary" size={18} />
          <Column isFlexible>
            <Text variant="control" color="textSecondary">
              {t('radar.noPins')}
            </Text>
          </Column>
        </Row>
      )}
      {categories.map(({ category, count }) => {
        const { icon, hue } = CATEGORY_STYLES[category];
        return (
          <Row key={category} accessible>
            <Icon name={icon} hue={hue} size={18} />
            <Text variant="control" style={styles.name}>
              {t(`categories.${category}`)}
            </Text>
            <Column isFlexible>
              <View
                style={[
                  styles.bar,
                  { width: `${(count / maxCount) * 100}%`, backgroundColor: getHue(hue).solid },
                ]}
              />
            </Column>
            <Text variant="captionStrong" style={styles.count}>
              {formatNumber(count)}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  name: { width: '35%' },
  bar: { height: 8, minWidth: 8, borderRadius: RADII.round },
  count: { minWidth: SPACING.xl, textAlign: 'right' },
});

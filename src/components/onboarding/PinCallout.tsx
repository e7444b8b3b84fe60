import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SHADOWS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { PinCategory } from '../../services/api/generated';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { PinMarker } from '../pins/PinMarker';

interface PinCalloutProps {
  category: PinCategory;
  title: string;
  detail: string;
}

/** An example pin inside a `Scene`. It is part of the picture, so its text does not scale. */
export function PinCallout({ category, title, detail }: PinCalloutProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row style={[styles.callout, { backgroundColor: colors.surface }]}>
      <PinMarker category={category} freshness={0.75} />
      <Column>
        <Text variant="captionStrong" allowFontScaling={false}>
          {title}
        </Text>
        <Text variant="label" color="textSecondary" allowFontScaling={false}>
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: {
    padding: 6,
    paddingRight: SPACING.lg,
    borderRadius: RADII.round,
    boxShadow: SHADOWS.raised,
  },
});

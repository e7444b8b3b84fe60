import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

interface LocationStepsProps {
  problem: 'denied' | 'approximate' | 'disabled';
}

/** The numbered steps through the phone's own settings that solve `problem`. */
export function LocationSteps({ problem }: LocationStepsProps): ReactElement[] {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const steps = [
    ...t(`location.steps.${platform}.${problem}`, { returnObjects: true }),
    t('location.steps.comeBack'),
  ];
  return steps.map((step, index) => (
    <Row accessible key={step} gap="md">
      <View style={[styles.number, { backgroundColor: colors.accentFill }]}>
        <Text variant="headline" color="accent" allowFontScaling={false}>
          {index + 1}
        </Text>
      </View>
      <Text variant="control">{step}</Text>
    </Row>
  ));
}

const styles = StyleSheet.create({
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});

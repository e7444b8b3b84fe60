import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

/** The mark of assets/brand/mark.svg, in the scheme's colours, beside the app's name. */
export function Wordmark({ size = 44 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row justify="center">
      <Svg aria-hidden viewBox="-50 -50 100 100" width={size} height={size}>
        <G fill="none" stroke={colors.accent} strokeWidth={14} strokeLinecap="round">
          <Circle r={38} transform="rotate(84)" strokeDasharray={[187, 239]} />
          <Path d="M22 22L39 39" />
        </G>
        <Circle r={14} fill={colors.warning} />
      </Svg>
      <Text
        variant="display"
        allowFontScaling={false}
        style={[styles.name, { fontSize: size * 0.86, lineHeight: size * 1.15 }]}
      >
        Quanh
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { letterSpacing: -1 } });

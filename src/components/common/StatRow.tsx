import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Card } from './Layout';
import { Text } from './Text';

/** Two to four figures side by side, each over its caption. */
export function StatRow({ stats }: { stats: { value: string; label: string }[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card isFlush style={styles.card}>
      {stats.map(({ value, label }, index) => (
        <View
          accessible
          key={label}
          style={[styles.stat, index > 0 && { borderLeftWidth: 1, borderColor: colors.separator }]}
        >
          <Text variant="headline" isCentered maxFontSizeMultiplier={1.2}>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: SPACING.md },
  stat: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs },
});

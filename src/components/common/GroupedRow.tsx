import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Separator } from './Layout';

interface GroupedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Gives the rows of a virtualized list the look of one `ListGroup` card. */
export function GroupedRow({ index, rowCount, children }: GroupedRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <Separator inset={SPACING.lg} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});

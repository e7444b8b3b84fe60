import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

interface EditorSectionProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

export function EditorSection({ title, detail, children }: EditorSectionProps): ReactElement {
  return (
    <Column gap="md" style={styles.section}>
      <Row align="baseline" justify="space-between" style={styles.inset}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

/** The line under a group of controls: its error if it has one, or else its hint. */
export function FieldNote({ hint, error }: { hint?: string; error?: string }): ReactElement {
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? 'danger' : 'textSecondary'}
      style={styles.inset}
    >
      {error ?? hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.sm },
  inset: { paddingHorizontal: SPACING.xs },
});

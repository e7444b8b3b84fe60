import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

/** Renders `text` as paragraphs, split at blank lines. */
export function StoryText({ text }: { text: string }): ReactElement {
  return (
    <Column gap="md">
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ paragraph: { lineHeight: 24 } });

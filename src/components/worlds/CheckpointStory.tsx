import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Checkpoint } from '../../services/api/generated';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

/** Prose set for reading, with a gap in place of each blank line. */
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

export function CheckpointStory({
  checkpoint: { title, story, order },
}: {
  checkpoint: Checkpoint;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text role="heading" variant="title">
        {title ?? t('worlds.checkpointNumber', { order })}
      </Text>
      {story ? <StoryText text={story} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ paragraph: { lineHeight: 24 } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checkpoint } from '../../services/api/generated';
import { getCheckpointTitle } from '../../services/worlds/checkpointTitle';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { StoryText } from './StoryText';

export function CheckpointStory({ checkpoint }: { checkpoint: Checkpoint }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text role="heading" variant="title">
        {getCheckpointTitle(checkpoint, t)}
      </Text>
      {checkpoint.story ? <StoryText text={checkpoint.story} /> : null}
    </Column>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import type { CheckpointFieldsProps } from '../../components/studio/checkpointFields';
import { EditorLoader } from '../../components/studio/EditorLoader';
import { LocationCard } from '../../components/studio/LocationCard';
import { PuzzleSection } from '../../components/studio/PuzzleSection';
import { RewardSection } from '../../components/studio/RewardSection';
import { useFieldErrors } from '../../hooks/studio/useErrorMessages';
import { useScrollToError } from '../../hooks/studio/useScrollToError';
import type { WorldEditor } from '../../hooks/studio/useWorldEditor';
import { useConfig } from '../../hooks/useConfig';
import { useDialog } from '../../hooks/useDialog';
import type { ScreenProps } from '../../navigation/routes';

function CheckpointForm({
  editor: { draft, savedWorld, errors, updateWorld, updateCheckpoint },
  checkpointId,
}: {
  editor: WorldEditor;
  checkpointId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rules = useConfig().world;
  const { askConfirmation } = useDialog();
  const getError = useFieldErrors(errors, checkpointId);
  const firstError = errors.find((error) => error.checkpointId === checkpointId);
  const { scrollRef, handleSectionLayout } = useScrollToError(firstError?.field);
  const index = draft.checkpoints.findIndex(({ id }) => id === checkpointId);
  const checkpoint = draft.checkpoints[index];
  // After a deletion the screen is still mounted while it slides away.
  if (!checkpoint) return <Screen>{null}</Screen>;

  const savedReward = savedWorld?.checkpoints.find(({ id }) => id === checkpointId)?.reward ?? null;
  const onChange: CheckpointFieldsProps['onChange'] = (changes) =>
    updateCheckpoint(checkpointId, changes);
  const fields = { checkpoint, getError, onChange };

  async function deleteCheckpoint(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('studio.checkpoint.deleteTitle'),
      message: t('studio.checkpoint.deleteMessage'),
      confirmLabel: t('studio.checkpoint.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    updateWorld({ checkpoints: draft.checkpoints.filter(({ id }) => id !== checkpointId) });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      title={t('worlds.checkpointNumber', { order: index + 1 })}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <LocationCard
        checkpoint={checkpoint}
        order={index + 1}
        error={getError('point')}
        onPress={() =>
          navigation.navigate('CheckpointLocation', { worldId: draft.id, checkpointId })
        }
      />
      <TextField
        label={t('studio.checkpoint.title')}
        placeholder={t('studio.checkpoint.titlePlaceholder')}
        value={checkpoint.title}
        maxLength={rules.maxCheckpointTitleLength}
        error={getError('title')}
        onChangeText={(title) => onChange({ title })}
      />
      <TextField
        multiline
        label={t('studio.checkpoint.story')}
        placeholder={t('studio.checkpoint.storyPlaceholder')}
        value={checkpoint.story}
        maxLength={rules.maxStoryLength}
        error={getError('story')}
        onChangeText={(story) => onChange({ story })}
      />
      <View onLayout={(event) => handleSectionLayout('puzzle', event)}>
        <PuzzleSection {...fields} />
      </View>
      <View onLayout={(event) => handleSectionLayout('reward', event)}>
        <RewardSection {...fields} savedReward={savedReward} />
      </View>
      <ListGroup>
        <ListRow
          isDestructive
          title={t('studio.checkpoint.delete')}
          onPress={() => void deleteCheckpoint()}
        />
      </ListGroup>
    </Screen>
  );
}

export function CheckpointEditorScreen({ route }: ScreenProps<'CheckpointEditor'>): ReactElement {
  const { worldId, checkpointId } = route.params;
  return (
    <EditorLoader worldId={worldId}>
      {(editor) => <CheckpointForm editor={editor} checkpointId={checkpointId} />}
    </EditorLoader>
  );
}

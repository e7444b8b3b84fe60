import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PUZZLE_TYPES } from '../../constants/studio';
import { useConfig } from '../../hooks/useConfig';
import { Notice } from '../common/Notice';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';
import { AnswerList } from './AnswerList';
import type { CheckpointFieldsProps } from './checkpointFields';
import { EditorSection } from './EditorSection';
import { OptionList } from './OptionList';

export function PuzzleSection(props: CheckpointFieldsProps): ReactElement {
  const { t } = useTranslation();
  const rules = useConfig().world;
  const { checkpoint, getError, onChange } = props;
  const { puzzleType } = checkpoint;
  return (
    <EditorSection title={t('studio.puzzle.title')}>
      <SegmentedControl
        options={PUZZLE_TYPES.map((value) => ({ value, label: t(`studio.puzzle.types.${value}`) }))}
        value={puzzleType}
        onChange={(value) => onChange({ puzzleType: value })}
      />
      <TextField
        multiline
        style={styles.sentence}
        label={t(puzzleType === 'photo' ? 'studio.puzzle.photoTask' : 'studio.puzzle.question')}
        placeholder={t(`studio.puzzle.placeholders.${puzzleType}`)}
        value={checkpoint.prompt}
        maxLength={rules.maxPromptLength}
        error={getError('prompt')}
        onChangeText={(prompt) => onChange({ prompt })}
      />
      {puzzleType === 'choice' && <OptionList {...props} />}
      {puzzleType === 'text' && <AnswerList {...props} />}
      {puzzleType === 'photo' && (
        <Notice
          icon="camera"
          title={t('studio.puzzle.photoTitle')}
          message={t('studio.puzzle.photoMessage')}
        />
      )}
      <TextField
        multiline
        style={styles.sentence}
        label={t('studio.puzzle.hint')}
        placeholder={t('studio.puzzle.hintPlaceholder')}
        value={checkpoint.hint}
        maxLength={rules.maxHintLength}
        error={getError('hint')}
        onChangeText={(hint) => onChange({ hint })}
      />
    </EditorSection>
  );
}

const styles = StyleSheet.create({ sentence: { minHeight: 72 } });

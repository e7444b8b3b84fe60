import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../hooks/useConfig';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { AddAnswerRow, AnswerRow } from './AnswerRow';
import type { CheckpointFieldsProps } from './checkpointFields';
import { FieldNote } from './EditorSection';

export function AnswerList({
  checkpoint,
  getError,
  onChange,
}: CheckpointFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { maxAnswerCount } = useConfig().world;
  const { hiddenAnswerHashes } = checkpoint;
  // A puzzle with no answer of either kind still shows a field.
  const answers =
    checkpoint.answers.length + hiddenAnswerHashes.length > 0 ? checkpoint.answers : [''];
  const answerCount = answers.length + hiddenAnswerHashes.length;
  const setAnswer = (changedIndex: number, text: string): void =>
    onChange({ answers: answers.map((answer, index) => (index === changedIndex ? text : answer)) });
  const removeAnswer = (removedIndex: number): void =>
    onChange({ answers: answers.filter((_, index) => index !== removedIndex) });
  const removeHash = (removedHash: string): void =>
    onChange({ hiddenAnswerHashes: hiddenAnswerHashes.filter((hash) => hash !== removedHash) });

  return (
    <Column gap="xs">
      <ListGroup title={t('studio.puzzle.answers')}>
        {hiddenAnswerHashes.map((hash, index) => {
          const label = t('studio.puzzle.answer', { order: index + 1 });
          return (
            <AnswerRow
              key={hash}
              label={label}
              leading={<Icon name="lock-outline" color="textSecondary" />}
              onRemove={() => removeHash(hash)}
            >
              <Text>{label}</Text>
              <Text variant="caption" color="textSecondary">
                {t('studio.puzzle.hiddenAnswer')}
              </Text>
            </AnswerRow>
          );
        })}
        {answers.map((answer, index) => {
          const label = t('studio.puzzle.answer', { order: hiddenAnswerHashes.length + index + 1 });
          return (
            <AnswerRow
              key={index}
              label={label}
              leading={<Icon name="check" color="success" />}
              onRemove={answerCount > 1 ? () => removeAnswer(index) : undefined}
            >
              <TextField
                isBare
                autoCorrect={false}
                label={label}
                placeholder={label}
                value={answer}
                onChangeText={(text) => setAnswer(index, text)}
              />
            </AnswerRow>
          );
        })}
        {answerCount < maxAnswerCount && (
          <AddAnswerRow
            label={t('studio.puzzle.addAnswer')}
            onPress={() => onChange({ answers: [...answers, ''] })}
          />
        )}
      </ListGroup>
      <FieldNote hint={t('studio.puzzle.answersHint')} error={getError('answers')} />
    </Column>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES } from '../../constants/theme';
import { useConfig } from '../../hooks/useConfig';
import { removeOption } from '../../services/studio/worldDrafts';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';
import { AddAnswerRow, AnswerRow } from './AnswerRow';
import type { CheckpointFieldsProps } from './checkpointFields';
import { FieldNote } from './EditorSection';

export function OptionList({
  checkpoint,
  getError,
  onChange,
}: CheckpointFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { minOptionCount, maxOptionCount, maxOptionLength } = useConfig().world;
  const { options, correctIndex } = checkpoint;
  const canRemove = options.length > minOptionCount;
  const setOption = (changedIndex: number, text: string): void =>
    onChange({ options: options.map((option, index) => (index === changedIndex ? text : option)) });

  return (
    <Column gap="xs">
      <ListGroup title={t('studio.puzzle.options')}>
        {options.map((option, index) => {
          const label = t('studio.puzzle.option', { order: index + 1 });
          const isCorrect = index === correctIndex;
          return (
            <AnswerRow
              key={index}
              label={label}
              onRemove={canRemove ? () => onChange(removeOption(checkpoint, index)) : undefined}
              leading={
                <Touchable
                  role="radio"
                  aria-checked={isCorrect}
                  aria-label={t('studio.puzzle.markCorrect', { label })}
                  onPress={() => onChange({ correctIndex: index })}
                  style={styles.radio}
                >
                  <Icon
                    name={isCorrect ? 'check-circle' : 'circle-outline'}
                    color={isCorrect ? 'success' : 'textSecondary'}
                    size={24}
                  />
                </Touchable>
              }
            >
              <TextField
                isBare
                label={label}
                placeholder={label}
                value={option}
                maxLength={maxOptionLength}
                onChangeText={(text) => setOption(index, text)}
              />
            </AnswerRow>
          );
        })}
        {options.length < maxOptionCount && (
          <AddAnswerRow
            label={t('studio.puzzle.addOption')}
            onPress={() => onChange({ options: [...options, ''] })}
          />
        )}
      </ListGroup>
      <FieldNote hint={t('studio.puzzle.optionsHint')} error={getError('options')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  radio: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

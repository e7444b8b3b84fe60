import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import type { PlayerPuzzle } from '../../services/api/generated';
import type { EnteredAnswer } from '../../services/worlds/answers';
import { Icon } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';
import { PhotoAttachment } from '../photos/PhotoAttachment';

interface PuzzleInputProps {
  puzzle: PlayerPuzzle;
  answer: EnteredAnswer | null;
  onChange: (answer: EnteredAnswer | null) => void;
  textInputRef: Ref<TextInput>;
  /** A puzzle photo must be taken inside the radius. */
  canTakePhoto: boolean;
  uploadProgress: number | null;
}

function ChoiceAnswerInput({ puzzle, answer, onChange }: PuzzleInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column role="radiogroup" aria-label={puzzle.prompt} gap="sm">
      {puzzle.options.map((option, optionIndex) => {
        const isSelected =
          answer !== null && 'optionIndex' in answer && answer.optionIndex === optionIndex;
        return (
          <Touchable
            key={optionIndex}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange({ optionIndex })}
            style={[
              styles.option,
              {
                backgroundColor: colors.surface,
                borderColor: isSelected ? colors.accent : colors.surface,
              },
            ]}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? 'accent' : 'textSecondary'}
            />
            <Text>{option}</Text>
          </Touchable>
        );
      })}
    </Column>
  );
}

function TextAnswerInput({ answer, onChange, textInputRef }: PuzzleInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      ref={textInputRef}
      label={t('worlds.answerLabel')}
      hint={t('worlds.answerHint')}
      value={answer && 'text' in answer ? answer.text : ''}
      onChangeText={(text) => onChange({ text })}
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

function PhotoAnswerInput({
  answer,
  onChange,
  canTakePhoto,
  uploadProgress,
}: PuzzleInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pickPhoto = usePhotoPicker();

  async function takePhoto(): Promise<void> {
    const photo = await pickPhoto({ source: 'camera' });
    if (photo) onChange({ photo });
  }

  if (answer && 'photo' in answer)
    return (
      <PhotoAttachment
        uri={answer.photo.uri}
        progress={uploadProgress}
        onRemove={() => onChange(null)}
      />
    );
  return (
    <Touchable
      disabled={!canTakePhoto}
      onPress={() => void takePhoto()}
      style={[
        styles.cameraButton,
        {
          backgroundColor: colors.surface,
          borderColor: canTakePhoto ? colors.accent : colors.separator,
        },
      ]}
    >
      <IconDisc
        icon="camera"
        hue={canTakePhoto ? 'blue' : 'gray'}
        size={52}
        isSolid={canTakePhoto}
      />
      <Text variant="headline" color={canTakePhoto ? 'accent' : 'textSecondary'}>
        {t('worlds.takePhoto')}
      </Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {t(canTakePhoto ? 'worlds.photoPrivacy' : 'worlds.photoOnSite')}
      </Text>
    </Touchable>
  );
}

const INPUT_BY_PUZZLE_TYPE = {
  choice: ChoiceAnswerInput,
  text: TextAnswerInput,
  photo: PhotoAnswerInput,
};

export function PuzzleInput(props: PuzzleInputProps): ReactElement {
  const Input = INPUT_BY_PUZZLE_TYPE[props.puzzle.type];
  return (
    <Column gap="sm">
      <Text variant="headline">{props.puzzle.prompt}</Text>
      <Input {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADII.card,
  },
  cameraButton: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
  },
});

import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useState, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { TextField } from '../common/TextField';

/** The sheet's index runs from -1 (closed) to 0 (open). */
const OPEN_SHEET_INDEX = -0.1;

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ text, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { animatedIndex } = useBottomSheet();
  const inputRef = useRef<TextInput>(null);
  const [hasSheetOpened, setHasSheetOpened] = useState(false);
  // Returning from a result shows the results again, without the keyboard over them.
  const [isNewSearch] = useState(text === '');

  // Focus waits for the sheet: a field that is still off screen would be scrolled into view.
  useAnimatedReaction(
    () => animatedIndex.get() > OPEN_SHEET_INDEX,
    (isOpen, wasOpen) => {
      if (isOpen && !wasOpen) scheduleOnRN(setHasSheetOpened, true);
    },
  );
  useEffect(() => {
    if (hasSheetOpened && isNewSearch) inputRef.current?.focus();
  }, [hasSheetOpened, isNewSearch]);

  return (
    <Row style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="magnify" color="textSecondary" />
      <Column isFlexible>
        <TextField
          ref={inputRef}
          isBare
          label={t('map.search')}
          placeholder={t('map.search')}
          value={text}
          onChangeText={onChangeText}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
      </Column>
      {text !== '' && (
        <IconButton
          variant="plain"
          icon="backspace"
          color="textSecondary"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: SPACING.md, paddingRight: SPACING.xs, borderRadius: RADII.round },
});

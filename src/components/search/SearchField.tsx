import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useState, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SearchInput } from './SearchInput';

/** The sheet's index runs from -1 (closed) to 0 (open). */
const OPEN_SHEET_INDEX = -0.1;

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ text, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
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
    <SearchInput ref={inputRef} label={t('map.search')} value={text} onChangeText={onChangeText} />
  );
}

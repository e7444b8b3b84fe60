import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';

interface PuzzleScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** The `onLayout` of the puzzle, which must be a direct child of the screen's content. */
  measurePuzzle: (event: LayoutChangeEvent) => void;
  scrollToPuzzle: () => void;
}

/** Scrolls to the puzzle under a long story, on request and when the keyboard would cover it. */
export function usePuzzleScroll(): PuzzleScroll {
  const scrollRef = useRef<ScrollView>(null);
  const [puzzleY, setPuzzleY] = useState(0);
  const scrollToPuzzle = useCallback(() => scrollRef.current?.scrollTo({ y: puzzleY }), [puzzleY]);

  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', scrollToPuzzle);
      return () => subscription.remove();
    }, [scrollToPuzzle]),
  );

  return {
    scrollRef,
    measurePuzzle: ({ nativeEvent }) => setPuzzleY(nativeEvent.layout.y),
    scrollToPuzzle,
  };
}

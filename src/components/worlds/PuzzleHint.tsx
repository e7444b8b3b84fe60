import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface PuzzleHintProps {
  text: string;
  /** Called once the revealed hint has its layout, so that the caller can scroll to it. */
  onShown: () => void;
}

export function PuzzleHint({ text, onShown }: PuzzleHintProps): ReactElement {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const hasLayout = useRef(false);

  // A phone also sends this event whenever the content above moves the hint.
  function handleLayout(): void {
    if (!hasLayout.current) onShown();
    hasLayout.current = true;
  }

  if (isShown)
    return (
      <View aria-live="polite" onLayout={handleLayout}>
        <Notice icon="lightbulb-on-outline" title={t('worlds.hint')} message={text} />
      </View>
    );
  return (
    <Button
      variant="plain"
      isCompact
      icon="lightbulb-outline"
      label={t('worlds.showHint')}
      onPress={() => setIsShown(true)}
    />
  );
}

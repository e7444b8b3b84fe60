import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PinCategory } from '../../services/api/generated';
import { listSuggestedTitles } from '../../services/posting/suggestedTitles';
import { Chip } from '../common/Chip';
import { ChipStrip } from './ChipStrip';

interface TitleSuggestionsProps {
  category: PinCategory | null;
  title: string;
  onSelect: (title: string) => void;
}

/** Ready-made titles for hazards. They disappear once the user writes a title of their own. */
export function TitleSuggestions({
  category,
  title,
  onSelect,
}: TitleSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const suggestions = listSuggestedTitles(category, t);
  if (suggestions.length === 0 || (title !== '' && !suggestions.includes(title))) return null;
  return (
    <ChipStrip>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === title}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipStrip>
  );
}

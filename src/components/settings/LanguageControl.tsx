import type { ReactElement } from 'react';
import { useStoreApi } from '../../hooks/useAppStore';
import { useLocale } from '../../hooks/useFormatter';
import type { Locale } from '../../services/api/generated';
import { preferencesStore } from '../../stores/preferencesStore';
import { SegmentedControl } from '../common/SegmentedControl';

/** Each language is named in itself, so that a user finds theirs from the other. */
const LANGUAGES: { value: Locale; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'vi', label: 'Tiếng Việt' },
];

export function LanguageControl(): ReactElement {
  const preferences = useStoreApi(preferencesStore);
  return (
    <SegmentedControl
      options={LANGUAGES}
      value={useLocale()}
      onChange={(locale) => preferences.setState({ locale })}
    />
  );
}

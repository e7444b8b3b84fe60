import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '../i18n/createFormatter';
import type { Locale } from '../services/api/generated';
import { preferencesStore } from '../stores/preferencesStore';
import { useAppStore } from './useAppStore';
import { useCity } from './useConfig';

export function useLocale(): Locale {
  return useAppStore(preferencesStore, (preferences) => preferences.locale);
}

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const locale = useLocale();
  const { utcOffsetMinutes } = useCity();
  return useMemo(
    () => createFormatter({ t, locale, utcOffsetMinutes }),
    [t, locale, utcOffsetMinutes],
  );
}

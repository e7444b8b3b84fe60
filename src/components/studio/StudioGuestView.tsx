import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GuestState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

/** Replaces any screen of Creator Studio that is open when the session expires. */
export function StudioGuestView(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('studio.title')}>
      <GuestState
        icon="map-marker-path"
        hue="purple"
        title={t('studio.introduction.title')}
        message={t('studio.guestMessage')}
      />
    </Screen>
  );
}

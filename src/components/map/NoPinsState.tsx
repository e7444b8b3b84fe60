import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDropPin } from '../../hooks/map/useOpenDropPin';
import { EmptyState } from '../common/EmptyState';

/** The empty state of a sheet that lists live pins. */
export function NoPinsState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      icon="map-marker-plus"
      title={t('map.emptyTitle')}
      message={t('map.emptyMessage')}
      action={{ label: t('map.dropPin'), onPress: useOpenDropPin() }}
    />
  );
}

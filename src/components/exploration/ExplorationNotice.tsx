import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationGate } from '../../hooks/location/useLocationGate';
import { useLocationAccess } from '../../hooks/location/usePosition';
import { useAppStore } from '../../hooks/useAppStore';
import { useConfig } from '../../hooks/useConfig';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getExploredCellId } from '../../services/exploration/exploredCells';
import { locationStore } from '../../stores/locationStore';
import { Notice } from '../common/Notice';

/** Says why the fog is not lifting, or how to start lifting it. */
export function ExplorationNotice({ cellCount }: { cellCount: number }): ReactElement | null {
  const { t } = useTranslation();
  const rules = useConfig().exploration;
  const access = useLocationAccess();
  const requireLocation = useLocationGate();
  const isOffline = useIsOffline();
  const isFixInaccurate = useAppStore(
    locationStore,
    ({ position }) => position !== null && getExploredCellId(position, rules) === null,
  );
  const getTexts = (
    name: 'noLocation' | 'inaccurate' | 'offline' | 'empty',
  ): { title: string; message: string } => ({
    title: t(`exploration.notices.${name}.title`),
    message: t(`exploration.notices.${name}.message`),
  });

  if (access !== null && access !== 'granted') {
    return (
      <Notice
        icon="crosshairs-off"
        {...getTexts('noLocation')}
        onPress={() => requireLocation('nearby')}
      />
    );
  }
  if (isFixInaccurate) return <Notice icon="crosshairs-question" {...getTexts('inaccurate')} />;
  if (isOffline) return <Notice tone="warning" icon="cloud-off-outline" {...getTexts('offline')} />;
  // The first cell is recorded at sign-in, before the user has moved.
  return cellCount > 1 ? null : <Notice icon="walk" {...getTexts('empty')} />;
}

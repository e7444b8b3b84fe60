import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapPanel } from '../../components/map/MapPanel';
import { MapSheet } from '../../components/map/MapSheet';
import { PinAreaList } from '../../components/map/PinAreaList';
import { PinGroupSheet } from '../../components/map/PinGroupSheet';
import { PinDetailSheet } from '../../components/pins/PinDetailSheet';
import { PulseSheet } from '../../components/pulse/PulseSheet';
import { RadarSheet } from '../../components/radar/RadarSheet';
import { SearchSheet } from '../../components/search/SearchSheet';
import { SurpriseSheet } from '../../components/surprise/SurpriseSheet';
import { TimeMachineSheet } from '../../components/timeMachine/TimeMachineSheet';
import { useAppStore } from '../../hooks/useAppStore';
import { mapStore, selectTopSheet } from '../../stores/mapStore';

/** The top sheet of the Map tab, or the panel when none is open. */
export function MapSheets(): ReactElement {
  const { t } = useTranslation();
  const sheet = useAppStore(mapStore, selectTopSheet);
  const onClose = useAppStore(mapStore, (state) => state.closeSheet);
  const isLive = useAppStore(mapStore, (state) => state.timestamp === null);

  switch (sheet?.type) {
    case 'pin':
      return (
        <PinDetailSheet
          key={sheet.pinId}
          pinId={sheet.pinId}
          isReadOnly={!isLive}
          onClose={onClose}
        />
      );
    case 'pinGroup':
      return <PinGroupSheet pinIds={sheet.pinIds} onClose={onClose} />;
    case 'pinArea':
      return (
        <MapSheet title={t('map.pinsAtSpot')} onClose={onClose}>
          <PinAreaList bounds={sheet.bounds} />
        </MapSheet>
      );
    case 'pulse':
      return <PulseSheet onClose={onClose} />;
    case 'timeMachine':
      return <TimeMachineSheet onClose={onClose} />;
    case 'radar':
      return <RadarSheet onClose={onClose} />;
    case 'surprise':
      return <SurpriseSheet onClose={onClose} />;
    case 'search':
      return <SearchSheet onClose={onClose} />;
    case undefined:
      return <MapPanel />;
  }
}

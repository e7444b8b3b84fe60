import { destination } from '@turf/destination';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Point } from '../../../src/models/geo';
import type { LocationAccess } from '../../../src/services/location/LocationService';
import { toCoordinates } from '../../../src/utils/geo';
import { DEFAULT_POSITION } from '../../fakes/FakeDevice';
import type { PreviewControls } from '../previewOptions';
import { Choices } from './Choices';

const STEP_M = 100;
const BEARINGS = { '↑ North': 0, '→ East': 90, '↓ South': 180, '← West': -90 };
const ACCURACIES_M = [12, 45, 80];
const ACCESS_STATES: LocationAccess[] = [
  'granted',
  'undetermined',
  'approximate',
  'denied',
  'disabled',
];

interface DeviceControlsProps extends PreviewControls {
  getMapCenter: () => Point | undefined;
}

export function DeviceControls({
  device,
  system,
  getMapCenter,
}: DeviceControlsProps): ReactElement {
  const { position, locationAccess, isConnected } = useStore(device.state);
  const lastCall = useStore(system.calls).at(-1);
  const fix = position ?? DEFAULT_POSITION;
  const moveTo = ({ lat, lng }: Point): void =>
    device.state.setState({ position: { ...fix, lat, lng } });

  function moveByStep(bearing: number): void {
    const [lng = 0, lat = 0] = destination(toCoordinates(fix), STEP_M, bearing, { units: 'meters' })
      .geometry.coordinates;
    moveTo({ lat, lng });
  }

  return (
    <>
      <Choices
        title={`Move the device by ${STEP_M} m (${fix.lat.toFixed(5)}, ${fix.lng.toFixed(5)})`}
        choices={[
          ...Object.entries(BEARINGS).map(([label, bearing]) => ({
            label,
            onSelect: () => moveByStep(bearing),
          })),
          { label: "To the map's centre", onSelect: () => moveTo(getMapCenter() ?? fix) },
          { label: 'Back to the start', onSelect: () => moveTo(DEFAULT_POSITION) },
        ]}
      />
      <Choices
        title="GPS accuracy"
        choices={[
          ...ACCURACIES_M.map((accuracyM) => ({
            label: `±${accuracyM} m`,
            isSelected: position?.accuracyM === accuracyM,
            onSelect: () => device.state.setState({ position: { ...fix, accuracyM } }),
          })),
          {
            label: 'No fix',
            isSelected: !position,
            onSelect: () => device.state.setState({ position: null }),
          },
        ]}
      />
      <Choices
        title="Location permission"
        choices={ACCESS_STATES.map((access) => ({
          label: access,
          isSelected: access === locationAccess,
          onSelect: () => device.state.setState({ locationAccess: access }),
        }))}
      />
      <Choices
        title="Network"
        choices={[true, false].map((value) => ({
          label: value ? 'Online' : 'Offline',
          isSelected: value === isConnected,
          onSelect: () => device.state.setState({ isConnected: value }),
        }))}
      />
      {lastCall && (
        <p className="note">{`Last system call: ${lastCall.method} ${lastCall.argument.slice(0, 120)}`}</p>
      )}
    </>
  );
}

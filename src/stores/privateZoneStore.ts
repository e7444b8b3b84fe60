import type { PrivateZone } from '../services/privateZones/privateZones';
import type { StoreDefinition } from './StoreRegistry';

interface PrivateZoneState {
  zones: PrivateZone[];
  /** Adds the zone, or replaces the one with the same id. */
  saveZone: (zone: PrivateZone) => void;
  deleteZone: (zoneId: string) => void;
}

export const privateZoneStore: StoreDefinition<PrivateZoneState> = {
  name: 'privateZones',
  scope: 'account',
  create: (set) => ({
    zones: [],
    saveZone: (zone) =>
      set(({ zones }) => ({ zones: [zone, ...zones.filter(({ id }) => id !== zone.id)] })),
    deleteZone: (zoneId) =>
      set(({ zones }) => ({ zones: zones.filter(({ id }) => id !== zoneId) })),
  }),
};

import type { ColorScheme } from './theme';

export interface MapColors {
  land: string;
  water: string;
  park: string;
  pitch: string;
  building: string;
  buildingOutline: string;
  street: string;
  mainRoad: string;
  casing: string;
  label: string;
  districtLabel: string;
  waterLabel: string;
}

export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: {
    land: '#F4F1E9',
    water: '#9CCBEA',
    park: '#CBE6B0',
    pitch: '#B7DB9B',
    building: '#E4DED0',
    buildingOutline: '#D9D2C1',
    street: '#FFFFFF',
    mainRoad: '#FFFFFF',
    casing: '#D8D1C0',
    label: '#6B6D73',
    districtLabel: '#5B5E68',
    waterLabel: '#1F5580',
  },
  dark: {
    land: '#18232C',
    water: '#123A55',
    park: '#1B3F38',
    pitch: '#214A41',
    building: '#22303D',
    buildingOutline: '#293948',
    street: '#2F3E4D',
    mainRoad: '#4A5C70',
    casing: '#141D25',
    label: '#9FADBB',
    districtLabel: '#BAC6D2',
    waterLabel: '#7FB4D9',
  },
};

/** The offline look: close to grey, with enough hue left to tell water from parks. */
export const MUTED_MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: {
    land: '#F1F0EE',
    water: '#BAC7D0',
    park: '#D8E0D0',
    pitch: '#CDD7C4',
    building: '#DFDEDA',
    buildingOutline: '#D4D3CE',
    street: '#FFFFFF',
    mainRoad: '#FFFFFF',
    casing: '#D3D1CC',
    label: '#6C6D6F',
    districtLabel: '#5D5E61',
    waterLabel: '#46545E',
  },
  dark: {
    land: '#1F2225',
    water: '#2A353D',
    park: '#2D3735',
    pitch: '#35413E',
    building: '#2B2E32',
    buildingOutline: '#33373B',
    street: '#393D41',
    mainRoad: '#555A5F',
    casing: '#191C1E',
    label: '#A7ABAF',
    districtLabel: '#C1C4C8',
    waterLabel: '#A0ADB6',
  },
};

/** Markers look the same in both schemes. */
export const MARKER_COLORS = {
  outline: '#FFFFFF',
  shadow: '#101420',
  muted: '#85878B',
  locked: '#8A8A92',
  position: '#0A7AFF',
  badgeInk: '#0B3550',
  badgeWater: '#6CC4EE',
} as const;

import type { ColorScheme } from './theme';

const DAY_COLORS = {
  skyTop: '#8EC5F5',
  skyMiddle: '#D3EAFB',
  skyBottom: '#FFE9C2',
  sun: '#FFC24B',
  cloud: '#FFFFFF',
  distantTower: '#A9C3E3',
  tower: '#6F9BD1',
  towerShade: '#5783BF',
  market: '#FBE3AE',
  roof: '#D2613C',
  window: '#35517A',
  foliage: '#4FA86B',
  foliageShade: '#37905A',
  road: '#5B6780',
  houses: ['#F6B8A0', '#FFD77E', '#8FD0C4', '#FFF4DF', '#B9B4F0'],
};

/** The skyline is a morning in the light scheme and a night in the dark one. */
export const SCENE_COLORS: Record<ColorScheme, typeof DAY_COLORS> = {
  light: DAY_COLORS,
  dark: {
    skyTop: '#0E1738',
    skyMiddle: '#292B5E',
    skyBottom: '#54407A',
    sun: '#FFE3A3',
    cloud: '#4A4E85',
    distantTower: '#333668',
    tower: '#2F4A86',
    towerShade: '#243A6E',
    market: '#8C7560',
    roof: '#793B35',
    window: '#FFD27A',
    foliage: '#24604F',
    foliageShade: '#1A4A40',
    road: '#363C5A',
    houses: ['#74505F', '#7C6848', '#33626B', '#5E607A', '#4C4A8C'],
  },
};

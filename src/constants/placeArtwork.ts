import type { PlaceType } from '../services/api/generated';
import type { ColorScheme } from './theme';

const DAY_COLORS = {
  sun: '#FFF6D8',
  cloud: '#FFFFFF',
  skyline: '#5B6B8C',
  ground: '#E3CFAE',
  kerb: '#CDB48C',
  wall: '#F6D27E',
  wallShade: '#E5B458',
  trim: '#FFF7E4',
  roof: '#CF5436',
  roofShade: '#A53D29',
  wood: '#6B3A2A',
  window: '#4A3A44',
  lantern: '#E23B3B',
  gold: '#FFC24B',
  paint: '#1E8E86',
  stool: '#2E74D9',
  leaf: '#4FA463',
  leafShade: '#2F7F52',
  lawn: '#9BCF7F',
  water: '#7FC3E8',
  blossom: '#F28BB0',
};

export type ArtworkColors = typeof DAY_COLORS;

/** The illustrations show day in the light scheme and a lit evening in the dark one. */
export const ARTWORK_COLORS: Record<ColorScheme, ArtworkColors> = {
  light: DAY_COLORS,
  dark: {
    sun: '#FBEFC8',
    cloud: '#7C7FB5',
    skyline: '#05060F',
    ground: '#38344A',
    kerb: '#2A2739',
    wall: '#B98F55',
    wallShade: '#977040',
    trim: '#DCC8A4',
    roof: '#96402F',
    roofShade: '#6E2C24',
    wood: '#3D2320',
    window: '#FFD98A',
    lantern: '#FF6A4D',
    gold: '#FFC24B',
    paint: '#17696A',
    stool: '#3568B8',
    leaf: '#2B6B52',
    leafShade: '#1C4C40',
    lawn: '#2F5A46',
    water: '#2F5A8A',
    blossom: '#E07FA6',
  },
};

/** The sky's gradient, from the top to the horizon. */
export const SKY_COLORS: Record<PlaceType, Record<ColorScheme, [string, string]>> = {
  temple: { light: ['#FBC9A6', '#FFF0D4'], dark: ['#231D44', '#7A4057'] },
  market: { light: ['#9FD8E0', '#F6F3DA'], dark: ['#14233F', '#33607A'] },
  cafe: { light: ['#F8D4C0', '#FFF3DD'], dark: ['#1F1B38', '#61435C'] },
  park: { light: ['#A8D8F4', '#EDF8E4'], dark: ['#121F3E', '#2F5670'] },
  other: { light: ['#B9CDF7', '#FBEBDD'], dark: ['#181C45', '#4D4787'] },
};

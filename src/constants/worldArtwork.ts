import type { Variants } from '../utils/variants';

export interface CoverPalette {
  skyTop: string;
  skyBottom: string;
  sun: string;
  /** The three rows of silhouettes, from back to front. */
  far: string;
  middle: string;
  near: string;
  light: string;
}

/** Times of day. Artwork looks the same in both schemes. */
export const COVER_PALETTES: Variants<CoverPalette> = [
  {
    skyTop: '#F0714F',
    skyBottom: '#FFD28A',
    sun: '#FFF3D1',
    far: '#E8875F',
    middle: '#93384A',
    near: '#471C38',
    light: '#FFDF99',
  },
  {
    skyTop: '#1E2A6B',
    skyBottom: '#C9679A',
    sun: '#FFE8C2',
    far: '#7A4A94',
    middle: '#312766',
    near: '#171538',
    light: '#FFD27A',
  },
  {
    skyTop: '#1C9A9B',
    skyBottom: '#E4F3BE',
    sun: '#FFFCE8',
    far: '#72C0A8',
    middle: '#146A6C',
    near: '#0A3740',
    light: '#FFF0B3',
  },
  {
    skyTop: '#2D79DB',
    skyBottom: '#CDEBFA',
    sun: '#FFF8DC',
    far: '#86B9EA',
    middle: '#24519F',
    near: '#112A5C',
    light: '#FFE6A1',
  },
  {
    skyTop: '#7C55C9',
    skyBottom: '#FFBFA6',
    sun: '#FFF1DE',
    far: '#CB8CB8',
    middle: '#62378F',
    near: '#2F1A55',
    light: '#FFDDA6',
  },
  {
    skyTop: '#E39A1F',
    skyBottom: '#FFEDB5',
    sun: '#FFFDF2',
    far: '#E3B362',
    middle: '#96501F',
    near: '#4A2414',
    light: '#FFEFB8',
  },
];

export interface Landmark {
  /** Path data around x = 0, standing on y = 0. */
  outline: string;
  /** The lit doors and windows. */
  openings: string;
}

export const LANDMARKS: Variants<Landmark> = [
  // A market hall with its clock tower.
  {
    outline: 'M-84 0v-30h-6l18-16h46v-38h-8l34-26v-10h1v10l33 26h-8v38h46l18 16h-6V0Z',
    openings:
      'M-10-64a10 10 0 1 0 20 0 10 10 0 1 0-20 0M-13 0v-22q13-16 26 0V0ZM-68-10v-12q7-8 14 0v12ZM-46-10v-12q7-8 14 0v12ZM32-10v-12q7-8 14 0v12ZM54-10v-12q7-8 14 0v12Z',
  },
  // A cathedral with two spires.
  {
    outline:
      'M-58 0v-30l14-10v-48h2l11-38v-8h2v8l11 38h2v32L0-72l16 16v-32h2l11-38v-8h2v8l11 38h2v48l14 10V0Z',
    openings:
      'M-7-46a7 7 0 1 0 14 0 7 7 0 1 0-14 0M-9 0v-20a9 9 0 0 1 18 0V0ZM-34-64v-12a4 4 0 0 1 8 0v12ZM26-64v-12a4 4 0 0 1 8 0v12ZM-34-30v-14a4 4 0 0 1 8 0v14ZM26-30v-14a4 4 0 0 1 8 0v14Z',
  },
  // A pagoda.
  {
    outline:
      'M-36 0v-26q-16-2-22-14 16 4 30-6v-12q-14-2-20-13 14 3 27-6v-11q-12-2-16-11 22 4 35-18l2-18 2 18q13 22 35 18-4 9-16 11v11q13 9 27 6-6 11-20 13v12q14 10 30 6-6 12-22 14V0Z',
    openings:
      'M-8 0v-16a8 8 0 0 1 16 0V0ZM-26-8v-11h8v11ZM18-8v-11h8v11ZM-5-43v-9a5 5 0 0 1 10 0v9ZM-4-76v-7a4 4 0 0 1 8 0v7Z',
  },
  // A theatre with a great arch.
  {
    outline:
      'M-76 0v-46h-4l14-14h22l6-22h16q8-16 20-17l2-14 2 14q12 1 20 17h16l6 22h22l14 14h-4V0Z',
    openings:
      'M-20-34v-18a20 20 0 0 1 40 0v18ZM-19 0v-24h9V0ZM-4.5 0v-24h9V0ZM10 0v-24h9V0ZM-62-14v-16a5 5 0 0 1 10 0v16ZM-44-14v-16a5 5 0 0 1 10 0v16ZM34-14v-16a5 5 0 0 1 10 0v16ZM52-14v-16a5 5 0 0 1 10 0v16Z',
  },
  // A skyscraper with a helipad.
  {
    outline: 'M-52 0v-26h30Q-26-96 6-140q10 16 13 40h20q-4 7-19 8 3 30 0 66h32V0Z',
    openings:
      'M-12-40h24v2h-24ZM-12-54h24v2h-24ZM-11-68h23v2h-23ZM-9-82h21v2H-9ZM-6-96h17v2H-6ZM-2-110h11v2H-2ZM-42-10v-7h84v7Z',
  },
];

export const BADGE_RIM_COLORS = { light: '#FFE7A3', dark: '#C98A1B' } as const;

/** Gradients under white text, with a contrast of at least 4.5 at both ends. */
export const TICKET_GRADIENTS: Variants<{ start: string; end: string }> = [
  { start: '#A04A10', end: '#55250C' },
  { start: '#0B7A70', end: '#083F44' },
  { start: '#B02A63', end: '#57183F' },
  { start: '#4350C4', end: '#1E2166' },
  { start: '#B93524', end: '#621620' },
];
